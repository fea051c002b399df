import { Asset } from 'expo-asset';

import type { Printer } from './printer';

const FRAME_ID = 'printed-page';

/** expo-print would print the app's own screen, so the page gets a frame of its own. */
export const printer: Printer = {
  addressOf: async (module) => new URL(Asset.fromModule(module).uri, window.location.href).href,

  async print(html) {
    // Browsers on phones go on reading the frame after `print` returns, so it stays until released.
    printer.release?.();
    const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
    frame.sandbox.add('allow-same-origin', 'allow-modals');
    frame.style.cssText = 'position:fixed;top:0;width:0;height:0;border:0;visibility:hidden';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    const page = frame.contentWindow;
    if (!page) throw new Error('The page was closed before it could be printed.');
    await Promise.allSettled([...page.document.fonts].map((font) => font.load()));
    page.print();
  },

  release: () => document.getElementById(FRAME_ID)?.remove(),
};
