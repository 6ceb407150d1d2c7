// The course sheet or the revision sheet, then the way on to the quiz.
import type { Lesson, Sheet } from '@pupitre/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSheet } from '../../hooks/useContent';
import { useDevice } from '../../hooks/useDevice';
import { usePaywallOnLock } from '../../hooks/usePaywallOnLock';
import { Button } from '../Button';
import { SheetView } from '../sheet/SheetView';
import { Credit } from './Credit';
import { LockedPreview } from './LockedPreview';
import { ReportMistake } from './ReportMistake';
import { SheetDownload } from './SheetDownload';
import { Unready } from './Unready';

interface Props {
  lesson: Lesson;
  kind: Sheet['kind'];
  tapped: boolean;
  onQuiz: () => void;
}

export function SheetTab({ lesson, kind, tapped, onQuiz }: Props) {
  const { t } = useTranslation();
  const { study } = useDevice();
  const sheet = useSheet(lesson, kind);
  usePaywallOnLock(sheet.status, tapped);

  useEffect(() => {
    if (sheet.status === 'ready') study.openSheet(lesson.id);
  }, [sheet.status, study, lesson.id]);

  if (sheet.status === 'locked') return <LockedPreview lesson={lesson} part="revision" />;
  if (sheet.status !== 'ready') return <Unready resource={sheet} />;
  return (
    <SheetView sheet={sheet.data}>
      {!!lesson.quizPoolId && <Button label={t('lesson.toQuiz')} onPress={onQuiz} />}
      <SheetDownload lesson={lesson} kind={kind} />
      <ReportMistake lessonId={lesson.id} part={kind} version={sheet.data.version} />
      <Credit credit={lesson.credit} />
    </SheetView>
  );
}
