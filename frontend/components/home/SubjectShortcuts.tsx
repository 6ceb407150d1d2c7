// Subjects as a titled grid of shortcuts.
import type { Subject } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { subjectLook } from '../../constants/subjects';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Grid } from '../Grid';
import { IconTile } from '../IconTile';
import { SectionTitle } from '../SectionTitle';
import { Text } from '../Text';

export function SubjectShortcuts({ title, subjects }: { title: string; subjects: Subject[] }) {
  const { wide, roomyText, stackedLayout } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  if (subjects.length === 0) return null;

  return (
    <>
      <SectionTitle title={title} />
      <Grid columns={(wide ? 3 : 2) - (roomyText ? 1 : 0)}>
        {subjects.map(({ id, name }) => (
          <Card
            key={id}
            style={styles.card}
            contentStyle={[styles.inside, (wide || roomyText) && !stackedLayout && styles.sideBySide]}
            onPress={() => navigation.navigate('ChapterList', { subjectId: id })}
          >
            <IconTile {...subjectLook(id)} />
            <Text variant="row" style={styles.name}>
              {name}
            </Text>
          </Card>
        ))}
      </Grid>
    </>
  );
}

const useStyles = makeStyles(({ space }) => ({
  card: { flexGrow: 1 },
  inside: { padding: space.card },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flexShrink: 1 },
}));
