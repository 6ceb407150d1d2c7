// Shown for an address that leads nowhere.
import { useTranslation } from 'react-i18next';
import { DetailHeader } from '../components/DetailHeader';
import { Screen } from '../components/Screen';
import { EmptyState } from '../components/StateView';
import type { ScreenProps } from '../navigation/routes';

export function NotFoundScreen({ navigation }: ScreenProps<'NotFound'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<DetailHeader title={t('screens.NotFound')} />}>
      <EmptyState
        icon="compass-outline"
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.home'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
      />
    </Screen>
  );
}
