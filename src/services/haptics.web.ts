import type { haptics as phoneHaptics } from './haptics';

// Safari cannot vibrate, and other browsers refuse before the first touch.
const buzz = (pattern: number[]) => () => {
  if ('vibrate' in navigator && navigator.userActivation?.hasBeenActive) navigator.vibrate(pattern);
};

export const haptics: Record<keyof typeof phoneHaptics, () => void> = {
  choose: buzz([8]),
  done: buzz([25]),
  celebrate: buzz([20, 60, 35]),
  refuse: buzz([40, 50, 40, 50, 40]),
};
