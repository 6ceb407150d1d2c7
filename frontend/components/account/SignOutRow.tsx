// Signs out, asking first when some work could not be sent.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusy } from '../../hooks/useBusy';
import { useDevice } from '../../hooks/useDevice';
import { useAccount } from '../../hooks/useSession';
import { ConfirmDialog } from '../ConfirmDialog';
import { MenuRow } from '../MenuRow';

export function SignOutRow() {
  const { t } = useTranslation();
  const { account } = useDevice();
  const email = useAccount()?.email;
  const [busy, during] = useBusy();
  const [unsent, setUnsent] = useState(0);
  const signOut = async (discard: boolean) => {
    // The dialog closes first: iOS can leave a modal on screen when it unmounts together with a nested one.
    setUnsent(0);
    const result = await during(account.signOut({ discard }));
    setUnsent(result.unsent);
  };

  return (
    <>
      <MenuRow
        icon="log-out-outline"
        label={t('account.signOut')}
        caption={email}
        chevron={false}
        busy={busy}
        onPress={() => signOut(false)}
      />
      <ConfirmDialog
        destructive
        visible={unsent > 0}
        title={t('account.unsentTitle')}
        message={t('account.unsent', { count: unsent })}
        confirmLabel={t('account.signOutAnyway')}
        cancelLabel={t('account.staySignedIn')}
        onConfirm={() => signOut(true)}
        onCancel={() => setUnsent(0)}
      />
    </>
  );
}
