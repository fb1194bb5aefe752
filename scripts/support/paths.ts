import { resolve } from 'node:path';

export function fromRoot(...segments: string[]): string {
  return resolve(import.meta.dirname, '../..', ...segments);
}

export const appFolder = fromRoot('apps/app');
export const serverBundle = fromRoot('dist/main.js');
export const webFolder = fromRoot('dist/web');
