// One question corrected: the pupil's answer, the right one, and why.
import { escapeRichText, isAnswered, isRight, readNumber, type Answer, type Question } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssetsContext } from '../../hooks/useAssets';
import { makeStyles } from '../../hooks/useTheme';
import type { AskedQuestion } from '../../types/question';
import { writtenNumber } from '../../utils/writtenNumber';
import { Badge } from '../Badge';
import { RichText } from '../sheet/RichText';
import { StripeCard } from '../StripeCard';
import { Text } from '../Text';
import { CardTop } from './CardTop';
import { Explanation } from './Explanation';
import { Prompt } from './Prompt';

type Verdict = 'success' | 'danger';

const joined = (...parts: (string | null | undefined)[]) =>
  escapeRichText(parts.filter(Boolean).join('\u00a0'));

function answerLines(question: Question, answer: Answer): string[] {
  if (typeof answer !== 'string') return question.choices.filter((_, index) => answer.includes(index));
  const unit = question.kind === 'numeric' ? question.key.unit : null;
  return [readNumber(answer) ? joined(writtenNumber(answer), unit) : joined(answer)];
}

function keyLines(question: Question): string[] {
  if (question.kind !== 'numeric') return answerLines(question, question.correct);
  const { value, tolerance = '0', unit } = question.key;
  return [
    joined(writtenNumber(value), question.tolerance ? `±\u00a0${writtenNumber(tolerance)}` : null, unit),
  ];
}

function AnswerBox({ label, lines, tone }: { label: string; lines: string[]; tone: Verdict }) {
  return (
    <View style={useStyles(tone).answer}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
      {lines.map((line, index) => (
        <RichText key={index} text={lines.length > 1 ? `•\u00a0${line}` : line} variant="body" color="ink" />
      ))}
    </View>
  );
}

export function Correction({
  asked: { question, pool, answer },
  number,
}: {
  asked: AskedQuestion;
  number: number;
}) {
  const { t } = useTranslation();
  const right = isRight(question, answer);
  const tone = right ? 'success' : 'danger';
  const verdict = right ? 'results.right' : isAnswered(answer) ? 'results.wrong' : 'results.unanswered';
  return (
    <AssetsContext value={pool.assets}>
      <StripeCard tone={tone} testID={`correction-${question.id}`}>
        <CardTop lessonId={pool.id} part="quiz" itemId={question.id} version={pool.version}>
          <Text variant="label" color="muted" level={3}>
            {t('results.question', { number })}
          </Text>
          <Badge tone={tone} icon={right ? 'checkmark-circle' : 'close-circle'} label={t(verdict)} />
        </CardTop>
        <Prompt small of={question} />
        {question.kind === 'numeric' && question.key.form && (
          <Text variant="caption">{t(`quiz.forms.${question.key.form}`)}</Text>
        )}
        {isAnswered(answer) && (
          <AnswerBox label={t('quiz.yourAnswer')} lines={answerLines(question, answer)} tone={tone} />
        )}
        {(!right || (question.kind === 'numeric' && !!question.tolerance)) && (
          <AnswerBox label={t('results.key')} lines={keyLines(question)} tone="success" />
        )}
        <Explanation text={question.explanation} />
      </StripeCard>
    </AssetsContext>
  );
}

const useStyles = makeStyles(({ tones, radius, space }, tone: Verdict) => ({
  answer: {
    gap: space.xxs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.tile,
    backgroundColor: tones[tone].tint,
  },
}));
