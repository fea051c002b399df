import { useWindowDimensions } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';

export type CannonProps = { count: number; colors: string[]; onAnimationEnd: () => void };

export function Cannon(props: CannonProps) {
  const { width } = useWindowDimensions();
  return <ConfettiCannon {...props} origin={{ x: width / 2, y: -20 }} fallSpeed={2200} fadeOut />;
}
