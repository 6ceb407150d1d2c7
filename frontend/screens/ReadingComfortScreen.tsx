// The pupil's text size, spacing, font and theme. The whole app changes as they choose.
import { useTranslation } from 'react-i18next';
import { Badge } from '../components/Badge';
import { DetailHeader } from '../components/DetailHeader';
import { MenuCard } from '../components/MenuCard';
import { Screen } from '../components/Screen';
import { SectionTitle } from '../components/SectionTitle';
import { Segments } from '../components/Segments';
import { StripeCard } from '../components/StripeCard';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { useDevice } from '../hooks/useDevice';
import { useActiveProfile } from '../hooks/useProfiles';
import { useComfort } from '../hooks/useSettings';
import type { Comfort } from '../types/settings';

const SIZES = ['normal', 'large', 'larger'] as const;
const THEMES = [
  { value: 'system', icon: 'contrast-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;

export function ReadingComfortScreen() {
  const { t } = useTranslation();
  const { settings } = useDevice();
  const profile = useActiveProfile();
  const comfort = useComfort();
  if (!profile) return null;

  const change = (choice: Partial<Comfort>) => settings.setComfort(profile.id, choice);
  return (
    <Screen
      header={
        <DetailHeader
          title={t('screens.ReadingComfort')}
          subtitle={t('comfort.for', { name: profile.name })}
        />
      }
    >
      <SectionTitle title={t('comfort.textSize')} />
      <Segments
        label={t('comfort.textSize')}
        options={SIZES.map((value) => ({ value, label: t(`comfort.${value}`) }))}
        value={comfort.textSize}
        onChange={(textSize) => change({ textSize })}
      />
      <MenuCard>
        <SwitchRow
          icon="reorder-four-outline"
          label={t('comfort.spacing')}
          caption={t('comfort.spacingHint')}
          value={comfort.wideSpacing}
          onChange={(wideSpacing) => change({ wideSpacing })}
        />
        <SwitchRow
          icon="text-outline"
          label={t('comfort.font')}
          caption={t('comfort.fontHint')}
          value={comfort.dyslexicFont}
          onChange={(dyslexicFont) => change({ dyslexicFont })}
        />
      </MenuCard>
      <StripeCard>
        <Badge label={t('comfort.preview')} />
        <Text variant="reading" testID="comfort-sample">
          {t('comfort.sample')}
        </Text>
      </StripeCard>
      <SectionTitle title={t('comfort.theme')} />
      <Segments
        label={t('comfort.theme')}
        options={THEMES.map((option) => ({ ...option, label: t(`comfort.${option.value}`) }))}
        value={comfort.theme}
        onChange={(theme) => change({ theme })}
      />
    </Screen>
  );
}
