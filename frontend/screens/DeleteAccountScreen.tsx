// Deletes the family's account, once a code sent to its address has been typed back.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportRow } from '../components/account/FamilyRows';
import { Button } from '../components/Button';
import { Card } from '../components/Card';
import { DetailHeader } from '../components/DetailHeader';
import { MenuCard } from '../components/MenuCard';
import { Note } from '../components/Note';
import { Screen } from '../components/Screen';
import { StripeCard } from '../components/StripeCard';
import { Text } from '../components/Text';
import { TextField } from '../components/TextField';
import { useBusy } from '../hooks/useBusy';
import { useDevice } from '../hooks/useDevice';
import { useAccount } from '../hooks/useSession';
import { useEntitlement } from '../hooks/useSubscription';
import { showBanner } from '../stores/bannerStore';
import { failureMessage } from '../utils/failureMessage';

export function DeleteAccountScreen() {
  const { t, i18n } = useTranslation();
  const { account } = useDevice();
  const email = useAccount()?.email ?? t('deletion.yourAddress');
  const renews = useEntitlement()?.willRenew;
  const [sent, setSent] = useState(false);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const [sending, whileSending] = useBusy();
  const [deleting, whileDeleting] = useBusy();

  const sendCode = async () => {
    const outcome = await whileSending(account.requestDeletionCode(i18n.language));
    setError(outcome.ok ? undefined : failureMessage(outcome.reason));
    if (!outcome.ok) return;
    if (sent) showBanner(t('deletion.resent'), 'success');
    setSent(true);
    setTyped('');
  };
  const remove = async () => {
    const code = typed.replace(/\s/g, '');
    if (!/^\d{6}$/.test(code)) return setError(t('deletion.sixDigits'));
    const outcome = await whileDeleting(account.remove(code));
    if (outcome.ok) showBanner(t('deletion.done'), 'success');
    else setError(failureMessage(outcome.reason));
  };

  return (
    <Screen
      narrow
      header={<DetailHeader title={t('screens.DeleteAccount')} />}
      footer={
        sent ? (
          <Button variant="danger" label={t('deletion.confirm')} loading={deleting} onPress={remove} />
        ) : (
          <>
            {error && <Note tone="danger" message={error} />}
            <Button label={t('deletion.send')} loading={sending} onPress={sendCode} />
          </>
        )
      }
    >
      {sent && (
        <Card>
          <Text>{t('deletion.sent', { email })}</Text>
          <TextField
            autoFocus
            label={t('deletion.code')}
            value={typed}
            onChangeText={setTyped}
            error={error}
            inputMode="numeric"
            autoComplete="one-time-code"
          />
          <Button compact variant="text" label={t('deletion.resend')} loading={sending} onPress={sendCode} />
        </Card>
      )}
      <StripeCard tone="danger">
        <Text variant="heading" level={2}>
          {t('deletion.title')}
        </Text>
        <Text>{t('deletion.message')}</Text>
        {!sent && <Text>{t('deletion.willSend', { email })}</Text>}
      </StripeCard>
      {renews && <Note tone="accent" message={t('deletion.subscription')} />}
      <MenuCard>
        <ExportRow />
      </MenuCard>
    </Screen>
  );
}
