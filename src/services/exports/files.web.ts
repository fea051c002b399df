import { FILE_TYPES, type FileType } from './fileTypes';

let lastFile = '';

export async function discardExports() {
  URL.revokeObjectURL(lastFile);
}

export async function saveText(name: string, type: FileType, text: string) {
  await discardExports();
  lastFile = URL.createObjectURL(new Blob([text], { type: `${FILE_TYPES[type].mimeType};charset=utf-8` }));
  Object.assign(document.createElement('a'), { href: lastFile, download: `${name}.${type}` }).click();
}
