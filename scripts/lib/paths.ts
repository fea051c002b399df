import path from 'node:path';

export const fromRoot = (...parts: string[]) => path.resolve(import.meta.dirname, '../..', ...parts);
