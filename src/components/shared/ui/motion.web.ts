import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

export const MotionView = View;
export const MotionPressable = Pressable;

// react-native-web's own property, which React Native's style types leave out.
const keyframes = (frames: object): object => ({ animationKeyframes: [frames] });

const motions = StyleSheet.create({
  spring: {
    transitionProperty: 'transform',
    transitionDuration: '180ms',
    transitionTimingFunction: 'cubic-bezier(0.3, 1.6, 0.6, 1)',
  },
  grow: { transitionProperty: 'width', transitionDuration: '400ms', transitionTimingFunction: 'ease-out' },
  rise: {
    ...keyframes({ from: { transform: 'translateY(24px)' } }),
    animationDuration: '180ms',
    animationTimingFunction: 'ease-out',
  },
  pulse: {
    ...keyframes({ to: { opacity: 0.45 } }),
    animationDuration: '800ms',
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

export const useMotion = (name: keyof typeof motions) => (useReducedMotion() ? undefined : motions[name]);
