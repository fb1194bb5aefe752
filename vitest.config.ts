import { fileURLToPath } from 'node:url';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function serverProject(database: string, globalSetup: string[]): TestProjectInlineConfiguration {
  return {
    extends: true,
    test: {
      name: database,
      include: ['apps/server/src/**/*.test.ts'],
      env: { TEST_DATABASE: database },
      // Each test starts a server of its own, so the files may share the loaded modules.
      isolate: false,
      globalSetup,
    },
  };
}

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/app/src', import.meta.url)) } },
  test: {
    // These limits only catch a hang. A busy machine must never fail a test.
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{packages/*/src,apps/app/src,scripts}/**/*.test.ts'],
        },
      },
      serverProject('sqlite', []),
      serverProject('postgres', ['apps/server/src/testing/postgres.ts']),
      {
        extends: true,
        test: { name: 'package', include: ['e2e/package/*.test.ts'] },
      },
      {
        extends: true,
        test: { name: 'long', include: ['e2e/long/**/*.test.ts'], testTimeout: 1_200_000 },
      },
    ],
  },
});
