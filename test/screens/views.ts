/** `childless` is a family just founded; `empty` has one child and nothing planned. */
export const STATES = ['childless', 'empty', 'full', 'longest', 'offline', 'error'] as const;

const SMALL = { width: 320, height: 568 };
const USUAL = { width: 390, height: 844 };
const TABLET = { width: 1024, height: 768 };

export interface View {
  width: number;
  height: number;
  dark?: boolean;
  typeScale?: number;
}

export const VIEWS: Record<string, View> = {
  '390': USUAL,
  '390-large-type': { ...USUAL, typeScale: 1.35 },
  '320': SMALL,
  tablet: TABLET,
  'tablet-dark': { ...TABLET, dark: true },
  '320-dark': { ...SMALL, dark: true },
  '390-dark': { ...USUAL, dark: true },
};

export const photoName = (screen: string, state: string, view: string) => `${screen}.${state}.${view}.png`;
