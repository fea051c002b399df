import path from 'node:path';
import { defineConfig } from 'vitest/config';

const folder = (name: string) => path.resolve(import.meta.dirname, name);

export default defineConfig({
  resolve: {
    alias: { '@': folder('src'), '@domain': folder('domain'), '@functions': folder('functions/src') },
  },
  test: {
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{domain,src,functions/src,dev,scripts}/**/*.test.ts'],
          testTimeout: 30_000,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulated',
          include: ['test/{rules,functions,formats,soak}/**/*.test.ts'],
          setupFiles: ['test/support/emulatorEnv.ts'],
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
