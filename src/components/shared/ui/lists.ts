import { Platform } from 'react-native';

/** How far past its window a list draws. A browser's default would double the rows that a screen opens with. */
export const DRAW_DISTANCE = Platform.select({ web: 100 });
