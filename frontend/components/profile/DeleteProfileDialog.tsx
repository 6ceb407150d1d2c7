// Asks before a profile and its progress are deleted, and says why when that is refused.
import type { Profile } from '@pupitre/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusy } from '../../hooks/useBusy';
import { useDevice } from '../../hooks/useDevice';
import { showBanner } from '../../stores/bannerStore';
import { failureMessage } from '../../utils/failureMessage';
import { ConfirmDialog } from '../ConfirmDialog';

interface Props {
  profile: Profile;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteProfileDialog({ profile: { id, name }, onCancel, onDeleted }: Props) {
  const { t } = useTranslation();
  const { profiles } = useDevice();
  const [busy, during] = useBusy();
  const [error, setError] = useState<string>();

  const remove = async () => {
    const outcome = await during(profiles.remove(id));
    if (!outcome.ok) return setError(failureMessage(outcome.reason));
    showBanner(t('profiles.deleted'), 'success');
    onDeleted();
  };

  return (
    <ConfirmDialog
      visible
      destructive
      title={t('profiles.deleteTitle', { name })}
      message={t('profiles.deleteMessage')}
      confirmLabel={t('common.delete')}
      busy={busy}
      error={error}
      onConfirm={remove}
      onCancel={onCancel}
    />
  );
}
