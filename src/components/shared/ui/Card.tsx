import { View, type ViewProps } from 'react-native';
import { makeStyles } from '@/hooks/useTheme';
import { cardSurface } from './surfaces';
import { Tappable } from './Tappable';

type Props = ViewProps & ({ onPress: () => void; label: string } | { onPress?: undefined; label?: string });

/** With `onPress` the whole card is one button, so it holds no other control. A label alone names a group. */
export function Card({ onPress, label, style, ...rest }: Props) {
  const styles = useStyles();
  return onPress ? (
    <Tappable aria-label={label} onPress={onPress} style={[styles.card, style]} {...rest} />
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={[styles.card, style]} {...rest} />
  );
}

const useStyles = makeStyles((theme) => ({ card: cardSurface(theme) }));
