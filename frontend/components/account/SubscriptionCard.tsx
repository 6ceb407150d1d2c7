// The family's subscription: its status and date, and the ways to buy, manage and restore it.
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useRestore } from '../../hooks/useRestore';
import { useAccess, useEntitlement } from '../../hooks/useSubscription';
import { useSubscriptionTerm } from '../../hooks/useSubscriptionTerm';
import { makeStyles } from '../../hooks/useTheme';
import { showBanner } from '../../stores/bannerStore';
import { Button } from '../Button';
import { MenuCard } from '../MenuCard';
import { MenuRow } from '../MenuRow';

const LOOKS = {
  premium: { icon: 'star', tone: 'accent' },
  free: { icon: 'star-outline', tone: 'accent' },
  unverified: { icon: 'cloud-offline-outline', tone: 'neutral' },
} as const;

export function SubscriptionCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { subscription } = useDevice();
  const access = useAccess();
  const months = useEntitlement()?.planMonths;
  const term = useSubscriptionTerm();
  const { restoring, restore } = useRestore();

  const manage = async () => {
    if (!(await subscription.manage())) showBanner(t('subscription.manageElsewhere'));
  };
  const plan = access === 'premium' && months ? ` · ${t('paywall.months', { count: months })}` : '';

  return (
    <MenuCard testID="subscription">
      <View>
        <MenuRow {...LOOKS[access]} label={t(`subscription.${access}`) + plan} caption={term} />
        {access === 'free' && (
          <Button
            compact
            label={t('subscription.discover')}
            onPress={() => navigation.navigate('Paywall')}
            style={styles.offer}
          />
        )}
      </View>
      <MenuRow icon="card-outline" tone="primary" label={t('subscription.manage')} onPress={manage} />
      <MenuRow
        icon="refresh-outline"
        tone="primary"
        label={t('subscription.restore')}
        busy={restoring}
        onPress={restore}
      />
    </MenuCard>
  );
}

const useStyles = makeStyles(({ space }) => ({
  offer: { marginHorizontal: space.lg, marginBottom: space.lg },
}));
