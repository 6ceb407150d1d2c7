// The account's actions for someone who has picked no profile, and so has no Account tab.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../BottomSheet';
import { IconButton } from '../IconButton';
import { DeleteAccountRow, HelpRow, PrivacyRow } from './FamilyRows';
import { SignOutRow } from './SignOutRow';

export function FamilyMenu() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  return (
    <>
      <IconButton icon="settings-outline" label={t('screens.Account')} onPress={() => setOpen(true)} />
      <BottomSheet visible={open} title={t('screens.Account')} onClose={close}>
        <HelpRow />
        <PrivacyRow />
        <SignOutRow />
        <DeleteAccountRow onLeave={close} />
      </BottomSheet>
    </>
  );
}
