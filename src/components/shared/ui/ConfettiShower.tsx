import { CHILD_COLORS } from '@domain/looks';
import { StyleSheet, View } from 'react-native';
import { Cannon } from './Cannon';
import { useLayers } from './layers';

const COLORS = ['#FFC83D', '#FFDD70', ...CHILD_COLORS.map(({ value }) => value)];

const settle = () => useLayers.setState({ burst: null });

export function ConfettiShower() {
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      <Cannon count={60} colors={COLORS} onAnimationEnd={settle} />
    </View>
  );
}

const styles = StyleSheet.create({ sky: { overflow: 'hidden', pointerEvents: 'none' } });
