// After an exercise, for premium pupils: what was expected, and why.
import { escapeRichText, exerciseSolution, type ExerciseItem } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../hooks/useSubscription';
import { Explanation } from '../quiz/Explanation';
import { LockedCorrections } from '../quiz/LockedCorrections';
import { ListBlock } from '../sheet/ListBlock';
import { RichText } from '../sheet/RichText';
import { TableBlock } from '../sheet/TableBlock';
import { StripeCard } from '../StripeCard';
import { Text } from '../Text';

function Expected({ item }: { item: ExerciseItem }) {
  if (item.kind === 'order') return <ListBlock items={item.steps} start={1} />;
  if (item.kind === 'match') return <TableBlock rows={[item.headers, ...item.pairs]} />;
  const words = exerciseSolution(item).map((word) => `<b>${escapeRichText(word)}</b>`);
  return (
    <RichText
      text={item.text
        .split('<blank/>')
        .map((before, index) => before + (words[index] ?? ''))
        .join('')}
    />
  );
}

export function Solution({ item, right }: { item: ExerciseItem; right: boolean }) {
  const { t } = useTranslation();
  if (useAccess() !== 'premium') return !right && <LockedCorrections message={t('exercises.locked')} />;
  if (right && !item.explanation) return null;
  return (
    <StripeCard tone="success" testID="solution">
      {!right && (
        <>
          <Text variant="heading" level={2}>
            {t('exercises.solution')}
          </Text>
          <Expected item={item} />
        </>
      )}
      <Explanation text={item.explanation} />
    </StripeCard>
  );
}
