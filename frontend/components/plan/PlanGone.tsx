// Stands for a plan that this device does not have: it is still coming, or it was deleted.
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useConnection';
import { useHistoryLoaded } from '../../hooks/useStudy';
import { DetailHeader } from '../DetailHeader';
import { Screen } from '../Screen';
import { EmptyState, ErrorState, LoadingState } from '../StateView';

export function PlanGone() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const historyLoaded = useHistoryLoaded();
  const waiting = useOnline() ? <LoadingState /> : <ErrorState kind="offline" />;
  return (
    <Screen header={<DetailHeader title={t('screens.Plan')} />}>
      {historyLoaded ? (
        <EmptyState
          icon="calendar-outline"
          title={t('plan.gone')}
          action={{
            label: t('plan.seeAll'),
            onPress: () => navigation.dispatch(StackActions.popTo('Plans')),
          }}
        />
      ) : (
        waiting
      )}
    </Screen>
  );
}
