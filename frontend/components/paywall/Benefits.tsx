// What premium unlocks.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Text } from '../Text';

const BENEFITS = [
  { key: 'videos', icon: 'play-circle-outline', tone: 'primary' },
  { key: 'sheets', icon: 'flash-outline', tone: 'violet' },
  { key: 'corrections', icon: 'checkmark-done-outline', tone: 'success' },
  { key: 'advice', icon: 'locate-outline', tone: 'accent' },
] as const;

export function Benefits() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      {BENEFITS.map(({ key, ...tile }) => (
        <View key={key} style={styles.row}>
          <IconTile {...tile} size="small" />
          <Text variant="row" style={styles.words}>
            {t(`paywall.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
}));
