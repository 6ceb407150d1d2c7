// Work that the server refused. It stays on the device until it is sent again or given up.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice';
import { useStorageUse } from '../../hooks/useDownloads';
import { useFormat } from '../../hooks/useFormat';
import { useProfiles } from '../../hooks/useProfiles';
import { ConfirmDialog } from '../ConfirmDialog';
import { MenuCard } from '../MenuCard';
import { MenuRow } from '../MenuRow';
import { Note } from '../Note';

export function SetAsideWork() {
  const { t } = useTranslation();
  const format = useFormat();
  const { sync } = useDevice();
  const { setAside } = useStorageUse();
  const family = useProfiles().data;
  const [discarding, setDiscarding] = useState(false);
  if (setAside.length === 0) return null;

  const discard = () => {
    setDiscarding(false);
    void sync.discardSetAside();
  };
  return (
    <>
      <Note tone="accent" message={t('storage.setAside', { count: setAside.length })} />
      <MenuCard>
        {setAside.map(({ id, kind, profileId, at }) => (
          <MenuRow
            key={id}
            icon="document-outline"
            label={t(`storage.kinds.${kind}`)}
            caption={[family?.find((member) => member.id === profileId)?.name, format.date(at)]
              .filter(Boolean)
              .join(' · ')}
          />
        ))}
        <MenuRow icon="refresh-outline" label={t('storage.resend')} onPress={() => sync.retrySetAside()} />
        <MenuRow
          destructive
          icon="trash-outline"
          label={t('storage.discard')}
          onPress={() => setDiscarding(true)}
        />
      </MenuCard>
      <ConfirmDialog
        destructive
        visible={discarding}
        title={t('storage.discardTitle')}
        message={t('storage.discardMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={discard}
        onCancel={() => setDiscarding(false)}
      />
    </>
  );
}
