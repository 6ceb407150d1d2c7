// On the website, a sheet's PDF for premium pupils. The phone app only says where to find it.
import type { Lesson, Sheet } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useBusy } from '../../hooks/useBusy';
import { useDevice } from '../../hooks/useDevice';
import { useAccess } from '../../hooks/useSubscription';
import { showBanner } from '../../stores/bannerStore';
import { Button } from '../Button';
import { Note } from '../Note';

export function SheetDownload({ lesson, kind }: { lesson: Lesson; kind: Sheet['kind'] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { content } = useDevice();
  const [busy, during] = useBusy();

  const download = async () => {
    const outcome = await during(content.downloadPdf(lesson, kind));
    if (outcome.ok) return;
    if (outcome.reason === 'premium_required') navigation.navigate('Paywall');
    else showBanner(t('lesson.pdf.failed'), 'danger');
  };

  if (useAccess() !== 'premium') return null;
  if (Platform.OS !== 'web')
    return kind === 'revision' && <Note icon="desktop-outline" message={t('lesson.pdf.note')} />;
  return (
    <Button
      variant="secondary"
      icon="download-outline"
      label={t('lesson.pdf.download')}
      loading={busy}
      onPress={() => void download()}
    />
  );
}
