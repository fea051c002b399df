import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { FILE_TYPES, type FileType } from './fileTypes';

const folder = () => new Directory(Paths.cache, 'exports');

/** A file outlives its share sheet, as the receiving app may read it later. */
export async function discardExports() {
  if (folder().exists) folder().delete();
}

/** Offers the file only once `fill` has written all of it. */
export async function shareFile(name: string, type: FileType, fill: (file: File) => void | Promise<void>) {
  await discardExports();
  folder().create();
  const file = new File(folder(), `${name}.${type}`);
  try {
    await fill(file);
  } catch (error) {
    await discardExports();
    throw error;
  }
  await shareAsync(file.uri, FILE_TYPES[type]);
}

export const saveText = (name: string, type: FileType, text: string) =>
  shareFile(name, type, (file) => {
    file.create();
    file.write(text);
  });
