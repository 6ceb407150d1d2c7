// A pupil's initial on their colour.
import { View } from 'react-native';
import { makeStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  name: string;
  color: string;
  size?: 'small' | 'large';
}

export function Avatar({ name, color, size = 'small' }: Props) {
  const styles = useStyles(color);
  const [initial] = name.trim().normalize();
  return (
    <View aria-hidden style={[styles.disc, styles[size]]}>
      {initial ? (
        <Text variant={size === 'large' ? 'figure' : 'heading'} color="onPrimary" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="person" color="onPrimary" size={size === 'large' ? 'huge' : 'regular'} />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ radius, size: { avatar } }, color: string) => ({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, backgroundColor: color },
  small: { width: avatar.small, height: avatar.small },
  large: { width: avatar.large, height: avatar.large },
}));
