import { useWindowDimensions } from 'react-native';

const TABLET_WIDTH = 720;

/** True where there is room for columns side by side. */
export const useWide = () => useWindowDimensions().width >= TABLET_WIDTH;
