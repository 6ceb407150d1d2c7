// The app's language, chosen in a bottom sheet.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDevice } from '../../hooks/useDevice';
import { useLanguageChoice } from '../../hooks/useSettings';
import { makeStyles } from '../../hooks/useTheme';
import { deviceLanguage, LANGUAGES, type Language } from '../../i18n';
import { BottomSheet } from '../BottomSheet';
import { ChoiceCard } from '../ChoiceCard';
import { MenuRow } from '../MenuRow';
import { Text } from '../Text';

export function LanguageRow() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { settings } = useDevice();
  const chosen = useLanguageChoice();
  const [open, setOpen] = useState(false);
  const choose = (language: Language | null) => {
    settings.setLanguage(language);
    setOpen(false);
  };

  return (
    <>
      <MenuRow
        icon="language-outline"
        label={t('account.language')}
        caption={t(`languages.${chosen ?? deviceLanguage()}`)}
        onPress={() => setOpen(true)}
      />
      <BottomSheet padded visible={open} title={t('account.language')} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('account.language')} style={styles.choices}>
          {[...LANGUAGES, null].map((language) => (
            <ChoiceCard
              key={language ?? 'device'}
              selected={language === chosen}
              onPress={() => choose(language)}
            >
              <Text variant="row">{t(`languages.${language ?? 'device'}`)}</Text>
            </ChoiceCard>
          ))}
        </View>
        <Text variant="caption">{t('account.languageHint')}</Text>
      </BottomSheet>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  choices: { gap: space.sm },
}));
