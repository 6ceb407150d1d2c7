// The timed questions of the mock exam under way.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../components/DetailHeader';
import { PracticeRunner } from '../components/practice/PracticeRunner';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import { usePracticeDraft } from '../hooks/usePractice';

export function MockPaperScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const draft = usePracticeDraft('mock');
  if (draft) return <PracticeRunner key={draft.id} draft={draft} />;
  return (
    <Screen header={<DetailHeader title={t('screens.MockExam')} />}>
      <EmptyState
        icon="timer-outline"
        title={t('mock.none')}
        action={{
          label: t('mock.another'),
          onPress: () => navigation.dispatch(StackActions.popTo('MockExam')),
        }}
      />
    </Screen>
  );
}
