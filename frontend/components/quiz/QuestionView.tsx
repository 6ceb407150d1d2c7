// One question and the means to answer it. It knows nothing of where answers are kept.
import type { Answer } from '@pupitre/core';
import { useTranslation } from 'react-i18next';
import { AssetsContext } from '../../hooks/useAssets';
import type { AskedQuestion } from '../../types/question';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { CardTop } from './CardTop';
import { ChoiceList } from './ChoiceList';
import { NumberField } from './NumberField';
import { Prompt } from './Prompt';

const KINDS = {
  single: { icon: 'radio-button-on', tone: 'primary' },
  multi: { icon: 'checkmark-done', tone: 'violet' },
  numeric: { icon: 'keypad', tone: 'teal' },
} as const;

interface Props {
  asked: AskedQuestion;
  /** Asks for the typed number again. */
  unreadable: boolean;
  onAnswer: (answer: Answer) => void;
  /** The Enter key, in a typed answer. */
  onSubmit: () => void;
}

export function QuestionView({
  asked: { question, pool, choiceOrder, answer },
  unreadable,
  onAnswer,
  onSubmit,
}: Props) {
  const { t } = useTranslation();
  return (
    <AssetsContext value={pool.assets}>
      <Card featured testID={`question-${question.id}`}>
        <CardTop lessonId={pool.id} part="quiz" itemId={question.id} version={pool.version}>
          <Badge {...KINDS[question.kind]} label={t(`quiz.kinds.${question.kind}`)} />
        </CardTop>
        <Prompt of={question} />
      </Card>
      {question.kind === 'numeric' ? (
        <NumberField
          value={typeof answer === 'string' ? answer : ''}
          unit={question.key.unit}
          form={question.key.form}
          unreadable={unreadable}
          onChange={onAnswer}
          onSubmit={onSubmit}
        />
      ) : (
        <ChoiceList
          choices={question.choices}
          order={choiceOrder}
          several={question.kind === 'multi'}
          chosen={Array.isArray(answer) ? answer : []}
          onChange={onAnswer}
        />
      )}
    </AssetsContext>
  );
}
