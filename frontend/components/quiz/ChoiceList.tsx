// The choices of a question, in the order that they were dealt.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { ChoiceCard } from '../ChoiceCard';
import { RichText } from '../sheet/RichText';

interface Props {
  choices: string[];
  order?: number[];
  several: boolean;
  chosen: number[];
  onChange: (chosen: number[]) => void;
}

export function ChoiceList({ choices, order = [...choices.keys()], several, chosen, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const toggled = (index: number) =>
    chosen.includes(index) ? chosen.filter((other) => other !== index) : [...chosen, index];
  return (
    <View role={several ? 'group' : 'radiogroup'} aria-label={t('quiz.yourAnswer')} style={styles.list}>
      {order.map((index) => (
        <ChoiceCard
          key={index}
          testID={`choice-${index}`}
          role={several ? 'checkbox' : 'radio'}
          selected={chosen.includes(index)}
          onPress={() => onChange(several ? toggled(index) : [index])}
        >
          <RichText text={choices[index] ?? ''} variant="body" color="ink" style={styles.text} />
        </ChoiceCard>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ space, type }) => ({
  list: { gap: space.between },
  text: { fontSize: type.reading.fontSize, lineHeight: type.heading.lineHeight },
}));
