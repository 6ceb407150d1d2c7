// A mock exam that was left before its end: go back to it, or give it up.
import { isAnswered } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasPassed } from '../../hooks/useDeadline';
import { useDevice } from '../../hooks/useDevice';
import type { PracticeDraft } from '../../types/study';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { DetailHeader } from '../DetailHeader';
import { PartIntro } from '../lesson/PartIntro';
import { Screen } from '../Screen';
import { Timer } from './Timer';

export function MockUnderWay({ draft: { id, items, deadline } }: { draft: PracticeDraft }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { practice } = useDevice();
  const timeUp = useHasPassed(deadline);
  const [asking, setAsking] = useState(false);
  const count = items.filter(({ answer }) => isAnswered(answer)).length;
  return (
    <Screen header={<DetailHeader title={t('screens.MockExam')} />}>
      <PartIntro
        icon="timer-outline"
        title={t(timeUp ? 'mock.over' : 'mock.underWay')}
        message={t('mock.answered', { count, total: items.length })}
        badges={deadline !== null && !timeUp && <Timer deadline={deadline} />}
      >
        <Button
          label={t(timeUp ? 'mock.seeMark' : 'quiz.resume')}
          onPress={() => navigation.navigate('MockPaper')}
        />
        <Button variant="text" label={t('mock.giveUp')} onPress={() => setAsking(true)} />
      </PartIntro>
      <ConfirmDialog
        destructive
        visible={asking}
        title={t('mock.giveUpTitle')}
        message={t('mock.giveUpMessage')}
        confirmLabel={t('mock.giveUp')}
        onConfirm={() => practice.discard(id)}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}
