// A screen for one exercise: its board, the check, the feedback, and another try if it was wrong.
import {
  dealTiles,
  exerciseSolution,
  markExercise,
  type ExerciseItem,
  type ExerciseSet,
} from '@pupitre/core';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useTheme } from '../../hooks/useTheme';
import { moveFocus } from '../../utils/focus';
import { haptics } from '../../utils/haptics';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Card } from '../Card';
import { ButtonRow } from '../quiz/ButtonRow';
import { CardTop } from '../quiz/CardTop';
import { Prompt } from '../quiz/Prompt';
import { Step } from '../quiz/Step';
import { Screen } from '../Screen';
import { BlankBoard } from './BlankBoard';
import { EXERCISE_LOOKS, type Marks } from './board';
import { MatchBoard } from './MatchBoard';
import { OrderBoard } from './OrderBoard';
import { Solution } from './Solution';
import { Verdict } from './Verdict';

/** The share of the window that the marked board keeps when the solution scrolls into view. */
const BOARD_IN_VIEW = 0.36;

interface Props {
  header: ReactNode;
  set: ExerciseSet;
  item: ExerciseItem;
  streak: number;
  onChecked: (right: boolean) => void;
  onNext: () => void;
}

export function ExerciseStep({ header, set, item, streak, onChecked, onNext }: Props) {
  const { t } = useTranslation();
  const { reducedMotion } = useTheme();
  const window = useWindowDimensions();
  const typing = useKeyboardOpen();
  const scroll = useRef<ScrollView>(null);
  const buttons = useRef<View>(null);
  // In the stacked layout the header scrolls with the content, and offsets the step by its height.
  const stepTop = useRef(0);
  const labels = exerciseSolution(item);
  const [dealt] = useState(() => dealTiles(labels, Math.random));
  const [order, setOrder] = useState(dealt);
  const [placed, setPlaced] = useState(() => labels.map((): number | null => null));
  const [typed, setTyped] = useState(() => labels.map(() => ''));
  const [marks, setMarks] = useState<Marks>(null);

  const given =
    item.kind === 'blank'
      ? typed
      : (item.kind === 'order' ? order : placed).map((tile) => labels[tile ?? -1]);
  // Until the board is touched there is nothing to check, so a double tap on Continue costs no first try.
  const untouched = item.kind === 'order' ? order === dealt : !given.some((label) => label?.trim());
  const right = !!marks?.every(Boolean);
  const kind = t(`exercises.kinds.${item.kind}`);

  const check = () => {
    const marked = markExercise(item, given);
    const allRight = marked.every(Boolean);
    haptics[allRight ? 'success' : 'failure']();
    setMarks(marked);
    onChecked(allRight);
  };
  const checkTyped = () => {
    if (!marks && typed.every((word) => word.trim())) check();
    moveFocus(buttons.current);
  };

  const reveal = (solutionTop: number) =>
    scroll.current?.scrollTo({
      y: Math.max(0, stepTop.current + solutionTop - window.height * BOARD_IN_VIEW),
      animated: !reducedMotion,
    });

  const footer = (
    <>
      {marks && <Verdict right={right} streak={streak} />}
      <ButtonRow ref={buttons}>
        {marks && !right && (
          <Button variant="secondary" label={t('exercises.tryAgain')} onPress={() => setMarks(null)} />
        )}
        <Button
          disabled={!marks && untouched}
          label={t(marks ? 'common.continue' : 'exercises.check')}
          onPress={marks ? onNext : check}
        />
      </ButtonRow>
    </>
  );

  return (
    <Screen header={!typing && header} footer={footer} scrollRef={scroll}>
      <Step
        label={kind}
        onLayout={({ nativeEvent }) => {
          stepTop.current = nativeEvent.layout.y;
        }}
      >
        <Card testID={`exercise-${item.id}`}>
          <CardTop lessonId={set.id} part="exercises" itemId={item.id} version={set.version}>
            <Badge {...EXERCISE_LOOKS[item.kind]} label={kind} />
          </CardTop>
          <Prompt of={item} />
        </Card>
        {item.kind === 'order' && (
          <OrderBoard steps={item.steps} order={order} marks={marks} onChange={setOrder} />
        )}
        {item.kind === 'match' && (
          <MatchBoard item={item} dealt={dealt} placed={placed} marks={marks} onChange={setPlaced} />
        )}
        {item.kind === 'blank' && (
          <BlankBoard item={item} typed={typed} marks={marks} onChange={setTyped} onSubmit={checkTyped} />
        )}
        {marks && (
          <View onLayout={({ nativeEvent }) => reveal(nativeEvent.layout.y)}>
            <Solution item={item} right={right} />
          </View>
        )}
        {!marks && untouched && <Button compact variant="text" label={t('exercises.skip')} onPress={check} />}
      </Step>
    </Screen>
  );
}
