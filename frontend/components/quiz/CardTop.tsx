// The first row of a question's card: its badges, and the flag that reports a mistake in it.
import type { Report } from '@pupitre/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { ReportMistake } from '../lesson/ReportMistake';

export function CardTop({ children, ...about }: Omit<Report, 'id' | 'message'> & { children: ReactNode }) {
  return (
    <View style={useStyles().row}>
      {children}
      <ReportMistake inCorner {...about} />
    </View>
  );
}

const useStyles = makeStyles(({ space }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
}));
