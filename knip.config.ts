import type { KnipConfig } from 'knip';

export default {
  rules: { cycles: 'error' },
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['micromamba'],
  workspaces: {
    '.': {
      entry: ['scripts/main.ts', 'scripts/build/{server,web}.ts', 'bench/main.ts'],
    },
    'apps/app': {
      // Metro picks these by platform, so nothing imports them by name.
      entry: ['src/**/*.{web,ios,android}.{ts,tsx}', 'src/**/*.test.ts'],
    },
    'apps/server': {
      entry: ['src/main.ts', 'src/demo/main.ts', 'src/**/*.{worker,test}.ts'],
    },
    'packages/*': { entry: ['src/**/*.test.ts'] },
  },
} satisfies KnipConfig;
