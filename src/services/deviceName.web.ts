import Bowser from 'bowser';

import type { DeviceName } from './deviceName';

export function deviceName(): DeviceName {
  // The parser refuses an empty text, which a privacy setting can cause.
  const { browser, os } = Bowser.parse(navigator.userAgent || ' ');
  return { device: os.name, browser: browser.name };
}
