// A screen that asks questions one at a time, lets the pupil go back, and checks the answers before they are handed in.
import { isAnswered, type Answer } from '@pupitre/core';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import type { AskedQuestion } from '../../types/question';
import { isUnreadable } from '../../utils/askedQuestions';
import { haptics } from '../../utils/haptics';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { Screen } from '../Screen';
import { ButtonRow } from './ButtonRow';
import { QuestionView } from './QuestionView';
import { Step } from './Step';
import { StepBar } from './StepBar';

interface Props {
  header: ReactNode;
  questions: AskedQuestion[];
  index: number;
  onAnswer: (asked: AskedQuestion, answer: Answer) => void;
  onGoTo: (index: number) => void;
  onSubmit: () => void;
}

export function QuestionRunner({ header, questions, index, onAnswer, onGoTo, onSubmit }: Props) {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const typing = useKeyboardOpen();
  const [retypeAt, setRetypeAt] = useState<number | null>(null);
  const [warning, setWarning] = useState(false);

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [index]);
  // The field and its extra keys end the page: they must stay above the keyboard.
  useEffect(() => {
    if (typing) scroll.current?.scrollToEnd();
  }, [typing]);

  const asked = questions[index];
  if (!asked) return null;
  const last = index === questions.length - 1;
  const unanswered = [...questions.keys()].filter((at) => !isAnswered(questions[at]?.answer));
  const answered = questions.length - unanswered.length;
  const position = t('quiz.position', { number: index + 1, total: questions.length });

  const askAgain = (at: number) => {
    haptics.failure();
    setRetypeAt(at);
    onGoTo(at);
  };
  const advance = () => {
    if (isUnreadable(asked)) askAgain(index);
    else if (!last) onGoTo(index + 1);
    else if (questions.some(isUnreadable)) askAgain(questions.findIndex(isUnreadable));
    else if (unanswered.length) setWarning(true);
    else onSubmit();
  };
  const answer = (given: Answer) => {
    setRetypeAt(null);
    onAnswer(asked, given);
  };
  const complete = () => {
    setWarning(false);
    onGoTo(unanswered[0] ?? index);
  };

  return (
    <Screen
      scrollRef={scroll}
      header={
        <>
          {!typing && header}
          <StepBar
            label={position}
            value={answered}
            tally={t('quiz.answered', { count: answered })}
            max={questions.length}
          />
        </>
      }
      footer={
        <ButtonRow>
          {index > 0 && (
            <Button variant="secondary" label={t('quiz.previous')} onPress={() => onGoTo(index - 1)} />
          )}
          <Button label={t(last ? 'quiz.submit' : 'quiz.next')} onPress={advance} />
        </ButtonRow>
      }
    >
      <Step key={index} label={position}>
        <QuestionView asked={asked} unreadable={retypeAt === index} onAnswer={answer} onSubmit={advance} />
      </Step>
      <ConfirmDialog
        visible={warning}
        title={t('quiz.unanswered.title', { count: unanswered.length })}
        message={t('quiz.unanswered.message', { count: unanswered.length })}
        cancelLabel={t('quiz.unanswered.complete')}
        confirmLabel={t('quiz.unanswered.submit')}
        onCancel={complete}
        onConfirm={onSubmit}
      />
    </Screen>
  );
}
