// A lesson that the search found, with the words that matched standing out.
import type { SearchResult } from '@pupitre/core';
import { splitAtWords } from '@pupitre/core/search';
import { useNavigation } from '@react-navigation/native';
import { Text as NativeText, View } from 'react-native';
import { subjectLook } from '../../constants/subjects';
import { makeStyles } from '../../hooks/useTheme';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Text } from '../Text';

export function ResultCard({ result }: { result: SearchResult }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { lessonId, title, excerpt, matches, grade, subjectId, subjectName, chapterTitle } = result;
  const highlighted = (text: string) =>
    splitAtWords(text).map((piece, at) =>
      matches.includes(piece) ? (
        <NativeText key={at} testID="match" style={styles.match}>
          {piece}
        </NativeText>
      ) : (
        piece
      ),
    );
  return (
    <Card testID="search-result" onPress={() => navigation.navigate('Lesson', { lessonId })}>
      <View style={styles.badges}>
        <Badge {...subjectLook(subjectId)} label={subjectName} />
        <Badge tone="neutral" label={grade} />
      </View>
      <View style={styles.words}>
        <Text variant="row">{highlighted(title)}</Text>
        <Text variant="caption">{highlighted(excerpt || chapterTitle)}</Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ tones, fonts, space }) => ({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  words: { gap: space.xs },
  match: { fontFamily: fonts.semibold, color: tones.primary.text, backgroundColor: tones.primary.tint },
}));
