// The featured card of Home: the last lesson opened, or an invitation to open a first one.
import { lastOpenedLesson, type PlacedLesson } from '@pupitre/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { subjectLook } from '../../constants/subjects';
import { useHistoryPending, useSummary } from '../../hooks/useStudy';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { LoadingState } from '../StateView';
import { Text } from '../Text';
import { Emblem } from '../Wordmark';

export function NextStep({ lessons }: { lessons: PlacedLesson[] }) {
  const { t } = useTranslation();
  const { size, stackedLayout } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const lesson = lastOpenedLesson(useSummary(), lessons);
  const historyPending = useHistoryPending();

  if (lesson) {
    return (
      <Card
        featured
        style={styles.blue}
        onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      >
        <View style={styles.subject}>
          <Icon name={subjectLook(lesson.subjectId).icon} color="onPrimary" />
          <Text variant="label" color="onPrimary" style={styles.words}>
            {lesson.subjectName}
          </Text>
        </View>
        <Text variant="title" color="onPrimary">
          {lesson.title}
        </Text>
        <View style={styles.pill}>
          <Text variant="row" color="primary">
            {t('common.continue')}
          </Text>
          <Icon name="arrow-forward" color="primary" size="small" />
        </View>
      </Card>
    );
  }
  if (historyPending)
    return (
      <Card featured flush>
        <LoadingState />
      </Card>
    );
  return (
    <Card featured contentStyle={styles.invitation}>
      {!stackedLayout && <Emblem size={size.row} />}
      <View style={styles.words}>
        <Text variant="heading" level={2}>
          {t('home.empty')}
        </Text>
        <Text variant="caption">{t('home.emptyHint')}</Text>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  blue: { backgroundColor: colors.primary },
  subject: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, gap: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.sm,
    minHeight: size.target,
    marginTop: space.xs,
    paddingHorizontal: space.xl,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  invitation: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
}));
