// A spinning wheel. The words beside it, or its label, say what is awaited.
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../hooks/useTheme';

interface Props {
  color?: string;
  size?: 'small' | 'large';
  label?: string;
}

export function Spinner({ color, size, label }: Props) {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      aria-hidden={!label}
      aria-label={label}
      color={color ?? tones.primary.fill}
      size={size}
    />
  );
}
