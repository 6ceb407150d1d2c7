// A labelled bar: how far a quiz or a run of exercises has got.
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

interface Props {
  label: string;
  value: number;
  max: number;
  /** Said at the right, in place of the bare count. */
  tally?: string;
}

export function StepBar({ label, value, max, tally = `${value}/${max}` }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="label">{label}</Text>
        <Text variant="label" color="primary">
          {tally}
        </Text>
      </View>
      <ProgressBar label={label} value={value} max={max} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  bar: { gap: space.xs, paddingBottom: space.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
}));
