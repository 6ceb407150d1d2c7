// A plan's name, date and chapters. The brevet or the bac fills them in with one tap.
import {
  MAX_PLAN_TITLE_LENGTH,
  type Exam,
  type Profile,
  type RevisionPlan,
  type Subject,
} from '@pupitre/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { usePlanDraft } from '../../hooks/usePlanDraft';
import { makeStyles } from '../../hooks/useTheme';
import { listChapterIds } from '../../utils/chapterIds';
import { splitSubjects } from '../../utils/splitSubjects';
import { Button } from '../Button';
import { Card } from '../Card';
import { ChoiceCard } from '../ChoiceCard';
import { DetailHeader } from '../DetailHeader';
import { ErrorText } from '../ErrorText';
import { LeaveDialog } from '../LeaveDialog';
import { Note } from '../Note';
import { ChapterPicker } from '../practice/ChapterPicker';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { DateInput } from './DateInput';

interface Props {
  profile: Profile;
  subjects: Subject[];
  exams: Exam[];
  edited: RevisionPlan | undefined;
}

export function PlanForm({ profile, subjects, exams, edited }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const scroll = useRef<ScrollView>(null);
  const draft = usePlanDraft(profile.id, subjects, edited);
  const guard = useLeaveGuard(draft.changed);
  const exam = exams.find(
    (candidate) => candidate.grade === profile.grade && candidate.date >= draft.dates.min,
  );
  const forExam = !!exam && draft.date === exam.date && !!draft.title;

  const toggleExam = ({ id: name, date }: Exam) => {
    if (forExam)
      return draft.change({
        title: draft.title === t(`home.${name}`) ? '' : draft.title,
        date: draft.suggestedDate,
      });
    const { enrolled } = splitSubjects(subjects, profile);
    const chosen = draft.chosen.length > 0 ? draft.chosen : listChapterIds(enrolled);
    draft.change({ title: draft.title || t(`home.${name}`), date, chosen });
  };
  const save = () => {
    if (!draft.save()) return scroll.current?.scrollTo({ y: 0, animated: false });
    guard.lift();
    navigation.dispatch(StackActions.popTo('Plan', { planId: draft.id }));
  };

  return (
    <Screen
      narrow
      scrollRef={scroll}
      header={<DetailHeader title={t(edited ? 'plan.edit' : 'plan.new')} />}
      footer={
        <>
          {draft.problems?.chosen && <Note tone="danger" message={t('picker.missing')} />}
          <Button label={t(edited ? 'common.save' : 'plan.create')} onPress={save} />
        </>
      }
    >
      {exam && (
        <ChoiceCard role="checkbox" selected={forExam} onPress={() => toggleExam(exam)}>
          <Text variant="row">{t(`plan.${exam.id}`)}</Text>
          <Text variant="caption">{t('plan.examStarts', { day: format.day(exam.date) })}</Text>
        </ChoiceCard>
      )}
      <Card featured contentStyle={styles.form}>
        <TextField
          label={t('plan.name')}
          placeholder={t('plan.namePlaceholder')}
          value={draft.title}
          onChangeText={(title) => draft.change({ title })}
          maxLength={MAX_PLAN_TITLE_LENGTH}
          counter={`${draft.title.length}/${MAX_PLAN_TITLE_LENGTH}`}
          error={draft.problems?.title ? t('plan.nameMissing') : undefined}
          autoComplete="off"
          enterKeyHint="done"
        />
        <View style={styles.field}>
          <Text variant="row">{t('plan.date')}</Text>
          <DateInput
            {...draft.dates}
            label={t('plan.date')}
            value={draft.date}
            invalid={!!draft.problems?.date}
            onChange={(date) => draft.change({ date })}
          />
          {draft.daysLeft !== null && (
            <Text variant="caption">{`${format.daysLeft(draft.daysLeft)} · ${format.dayWithYear(draft.date)}`}</Text>
          )}
          {draft.problems?.date && <ErrorText message={t('plan.dateInvalid')} />}
        </View>
      </Card>
      <ChapterPicker
        profile={profile}
        subjects={subjects}
        chosen={draft.chosen}
        onChange={(chosen) => draft.change({ chosen })}
      />
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

const useStyles = makeStyles(({ space }) => ({ form: { gap: space.xl }, field: { gap: space.sm } }));
