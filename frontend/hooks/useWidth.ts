// Measures a view. A screen hidden behind another measures 0, and keeps its last width.
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  return [width, ({ nativeEvent: { layout } }) => setWidth((last) => layout.width || last)];
}
