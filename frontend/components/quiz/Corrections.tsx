// The corrections of an attempt, from the pool version that the pupil saw; or the way to unlock them.
import type { QuizAttempt } from '@pupitre/core';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { usePool } from '../../hooks/useContent';
import { useAccess, usePaidAccess } from '../../hooks/useSubscription';
import { askedQuestions } from '../../utils/askedQuestions';
import { Unready } from '../lesson/Unready';
import { Note } from '../Note';
import { SectionTitle } from '../SectionTitle';
import { LoadingState } from '../StateView';
import { Correction } from './Correction';
import { LockedCorrections } from './LockedCorrections';

export function Corrections({ attempt }: { attempt: QuizAttempt }) {
  const { t } = useTranslation();
  const premium = useAccess() === 'premium';
  const checking = usePaidAccess() === 'checking';
  const pool = usePool(attempt.lessonId, attempt.poolVersion);
  // The score is painted first.
  const painted = useDeferredValue(true, false);

  if (!premium) return <LockedCorrections message={t('results.locked')} />;
  if (checking || !painted) return <LoadingState />;
  if (!pool.data) return <Unready resource={pool} />;
  return (
    <>
      <SectionTitle title={t('results.corrections')} />
      {!pool.data.explained && (
        <Note icon="cloud-download-outline" message={t('results.explanationsPending')} />
      )}
      {askedQuestions(attempt, pool.data).map((asked, index) => (
        <Correction key={asked.question.id} asked={asked} number={index + 1} />
      ))}
    </>
  );
}
