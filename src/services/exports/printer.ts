import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';

import { shareFile } from './files';

export interface Printer {
  /** An address at which a printed page can load one of the app's pictures or fonts. */
  addressOf(module: number): Promise<string>;
  print(html: string): Promise<void>;
  /** A browser has none: its print dialog saves the PDF. */
  sharePdf?(html: string, name: string): Promise<void>;
  /** Drops what a browser still holds of the last page. */
  release?: () => void;
}

const LETTER_REGIONS = ['US', 'CA', 'MX', 'CL', 'CO', 'PH'];

/** In points. iOS takes its margins from here, and Android from the page's own style. */
const paper = () => ({
  ...(LETTER_REGIONS.includes(getLocales()[0].regionCode ?? '')
    ? { width: 612, height: 792 }
    : { width: 595, height: 842 }),
  margins: { top: 34, right: 34, bottom: 34, left: 34 },
});

export const printer: Printer = {
  // The web view that prints cannot read the app's files, so they go into the page itself.
  async addressOf(module) {
    const { name, type, uri } = Asset.fromModule(module);
    // In an Android release a picture is a resource that counts as downloaded. A new asset copies it out.
    const { localUri } = await new Asset({ name, type, uri }).downloadAsync();
    const kind = type === 'ttf' ? 'font' : 'image';
    return `data:${kind}/${type};base64,${await new File(localUri ?? uri).base64()}`;
  },

  async print(html) {
    try {
      await printAsync({ html, ...paper() });
    } catch (error) {
      // This is how iOS says that the dialog was closed.
      if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf(html, name) {
    const { uri } = await printToFileAsync({ html, ...paper() });
    await shareFile(name, 'pdf', (file) => new File(uri).move(file));
  },
};
