import { defineConfig } from '@lingui/cli';

export default defineConfig({
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    {
      path: '<rootDir>/src/i18n/catalogs/{locale}',
      include: ['<rootDir>/src', '<rootDir>/../../packages/{core,client}/src/**/*.ts'],
      exclude: ['**/*.test.*', '**/*.d.ts', '**/testing/**'],
    },
  ],
});
