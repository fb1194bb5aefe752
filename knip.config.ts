import type { KnipConfig } from 'knip';

export default {
  rules: { cycles: 'error' },
  ignoreExportsUsedInFile: true,
  ignoreBinaries: ['micromamba'],
  workspaces: {
    '.': {
      entry: ['scripts/main.ts', 'scripts/build/{server,web}.ts', 'bench/{main,echo}.ts'],
      // Run by scripts/install.ts.
      ignoreDependencies: ['patch-package'],
    },
    'apps/app': {
      // Metro picks these by platform, so nothing imports them by name.
      entry: ['src/**/*.{web,ios,android}.{ts,tsx}', 'src/**/*.test.ts'],
      // Expo's presets load these.
      ignoreDependencies: ['babel-jest', 'babel-plugin-react-compiler'],
    },
    'apps/server': {
      entry: ['src/main.ts', 'src/demo/main.ts', 'src/**/*.{worker,test}.ts'],
      // @fastify/websocket's own types import these.
      ignoreDependencies: ['@types/ws'],
    },
    'packages/*': { entry: ['src/**/*.test.ts'] },
  },
} satisfies KnipConfig;
