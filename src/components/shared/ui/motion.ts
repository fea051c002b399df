import { Pressable } from 'react-native';
import Animated, { type CSSStyle } from 'react-native-reanimated';
import { useReducedMotion } from './useReducedMotion';

export const MotionView = Animated.View;
export const MotionPressable = Animated.createAnimatedComponent(Pressable);

const motions = {
  spring: {
    transitionProperty: 'transform',
    transitionDuration: 180,
    transitionTimingFunction: 'ease-out',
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
} satisfies Record<string, CSSStyle>;

/** A style for a MotionView or MotionPressable; nothing when the person asked for less motion. */
export const useMotion = (name: keyof typeof motions) => (useReducedMotion() ? undefined : motions[name]);
