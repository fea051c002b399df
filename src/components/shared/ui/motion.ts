import { Pressable } from 'react-native';
import Animated, {
  createAnimatedComponent,
  css,
  cubicBezier,
  useReducedMotion,
} from 'react-native-reanimated';

export const MotionView = Animated.View;
export const MotionPressable = createAnimatedComponent(Pressable);
export { useReducedMotion };

const motions = css.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: 180,
    transitionTimingFunction: cubicBezier(0.3, 1.6, 0.6, 1),
  },
  grow: { transitionProperty: 'width', transitionDuration: 400, transitionTimingFunction: 'ease-out' },
  rise: {
    animationName: { from: { transform: [{ translateY: 16 }] } },
    animationDuration: 180,
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    animationName: { to: { opacity: 0.45 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

/** A style for a MotionView or MotionPressable; nothing when the person asked for less motion. */
export const useMotion = (name: keyof typeof motions) => (useReducedMotion() ? undefined : motions[name]);
