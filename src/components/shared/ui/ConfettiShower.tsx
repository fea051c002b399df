import { CHILD_COLORS } from '@domain/looks';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useLayers } from './layers';

const COLORS = ['#FFC83D', '#FFDD70', ...CHILD_COLORS.map(({ value }) => value)];

export function ConfettiShower() {
  const { width } = useWindowDimensions();
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      <ConfettiCannon
        count={60}
        colors={COLORS}
        origin={{ x: width / 2, y: -20 }}
        fallSpeed={2200}
        fadeOut
        onAnimationEnd={() => useLayers.setState({ burst: null })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ sky: { overflow: 'hidden', pointerEvents: 'none' } });
