import { Platform } from 'react-native';

/** A phone's make, or a browser and the system it runs on. Never the name its owner gave it. */
export interface DeviceName {
  device?: string;
  browser?: string;
}

export function deviceName(): DeviceName {
  if (Platform.OS !== 'android')
    return { device: Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone' };
  const { Brand, Model } = Platform.constants;
  return { device: `${Brand.charAt(0).toUpperCase()}${Brand.slice(1)} ${Model}` };
}
