// Steps to put in order, by dragging them or with their arrows.
import { plainText } from '@pupitre/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { haptics } from '../../utils/haptics';
import { moveTo, nearestPlace, topOf } from '../../utils/ordering';
import { Text } from '../Text';
import { markOf, type Marks } from './board';
import { OrderTile } from './OrderTile';

/** Steps longer than this need the width that side-by-side arrows take. */
const LONG_STEP = 60;
/** A list taller than this share of the window must let a finger scroll the page. */
const TALL_LIST = 0.5;

interface Props {
  steps: string[];
  /** Indexes into `steps`, from top to bottom. */
  order: number[];
  marks: Marks;
  onChange: (order: number[]) => void;
}

export function OrderBoard({ steps, order, marks, onChange }: Props) {
  const { t } = useTranslation();
  const { size, space, wide } = useTheme();
  const window = useWindowDimensions();
  const [heights, setHeights] = useState<Record<number, number>>({});
  // Tiles make way during a drag, but the order changes only on the drop.
  const [hover, setHover] = useState<{ step: number; place: number } | null>(null);
  const [lastMove, setLastMove] = useState('');

  const pitches = steps.map((_, step) => (heights[step] ?? size.control) + space.sm);
  const shown = hover ? moveTo(order, hover.step, hover.place) : order;
  const frame = { height: topOf(order, order.length, pitches) - space.sm };
  const stackedArrows = !wide && steps.some((step) => plainText(step).length > LONG_STEP);

  const move = (step: number, place: number) => {
    const said = t('exercises.moved', { number: place + 1, total: steps.length });
    haptics.select();
    AccessibilityInfo.announceForAccessibility(said);
    setLastMove(said);
    setHover(null);
    onChange(moveTo(order, step, place));
  };
  const drag = (step: number, top: number) => {
    const place = nearestPlace(order, step, top, pitches);
    if (place === shown.indexOf(step)) return;
    haptics.select();
    setHover({ step, place });
  };

  return (
    <>
      <View role="list" style={frame}>
        {order.map((step) => {
          const place = shown.indexOf(step);
          return (
            <OrderTile
              key={step}
              testID={`step-${step}`}
              label={steps[step] ?? ''}
              place={place}
              last={place === steps.length - 1}
              top={topOf(shown, place, pitches)}
              lowestTop={frame.height - (heights[step] ?? 0)}
              mark={markOf(marks, place)}
              stackedArrows={stackedArrows}
              letsScroll={frame.height > window.height * TALL_LIST}
              onHeight={(height) => setHeights((known) => ({ ...known, [step]: height }))}
              onMove={(to) => move(step, to)}
              onDrag={(top) => drag(step, top)}
              onDrop={(top) => move(step, nearestPlace(order, step, top, pitches))}
            />
          );
        })}
      </View>
      {!marks && (
        <Text centered variant="caption" role="status">
          {lastMove || t('exercises.orderHint')}
        </Text>
      )}
    </>
  );
}
