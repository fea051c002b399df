import path from 'node:path';

export const DIST = path.resolve(__dirname, '../../dist');
export const FUNCTIONS = path.resolve(__dirname, '../../functions');
