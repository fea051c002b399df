import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the person asked the system for less motion. One listener serves every control. */
export const useReducedMotion = create(() => false);

const remember = (reduced: boolean) => useReducedMotion.setState(reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener('reduceMotionChanged', remember);
