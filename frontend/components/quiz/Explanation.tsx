// Why the right answer is right.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { RichText } from '../sheet/RichText';
import { Text } from '../Text';

export function Explanation({ text }: { text: string | undefined }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (!text) return null;
  return (
    <View testID="explanation" style={styles.box}>
      <Text variant="label" color="primary">
        {t('results.why')}
      </Text>
      <RichText text={text} variant="body" style={styles.text} />
    </View>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  box: { gap: space.xxs, marginTop: space.xs },
  text: { lineHeight: type.heading.lineHeight + 1 },
}));
