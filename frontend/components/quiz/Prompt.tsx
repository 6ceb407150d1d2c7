// The wording of a question or an exercise, with its figure, table or code when it has one.
import type { Question } from '@pupitre/core';
import { makeStyles } from '../../hooks/useTheme';
import { Blocks } from '../sheet/Blocks';
import { RichText } from '../sheet/RichText';

interface Props {
  of: Pick<Question, 'prompt' | 'promptBlocks'>;
  /** In a list of corrections, rather than alone on the screen. */
  small?: boolean;
}

export function Prompt({ of: { prompt, promptBlocks }, small }: Props) {
  const styles = useStyles();
  return (promptBlocks ?? [{ type: 'paragraph', text: prompt }]).map((block, index) =>
    block.type === 'paragraph' ? (
      <RichText
        key={index}
        text={block.text}
        variant="row"
        color="ink"
        style={small ? styles.small : styles.large}
      />
    ) : (
      <Blocks key={index} blocks={[block]} />
    ),
  );
}

const useStyles = makeStyles(({ type }) => ({
  large: { fontSize: type.heading.fontSize, lineHeight: type.reading.lineHeight },
  small: { lineHeight: type.heading.lineHeight },
}));
