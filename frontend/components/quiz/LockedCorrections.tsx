// Stands where a premium pupil would read a correction.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { UnlockButton } from '../lesson/UnlockButton';
import { Text } from '../Text';

export function LockedCorrections({ message }: { message: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.row}>
        <IconTile icon="lock-closed" tone="accent" />
        <Text style={styles.message}>{message}</Text>
      </View>
      <UnlockButton quiet label={t('results.unlock')} />
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  message: { flex: 1 },
}));
