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
      // Expo's presets load these. expo-asset is named only to hold its version.
      ignoreDependencies: ['babel-jest', 'babel-plugin-react-compiler', 'expo-asset'],
    },
    'apps/server': {
      entry: ['src/main.ts', 'src/demo/main.ts', 'src/**/*.{worker,test}.ts'],
    },
    'packages/*': { entry: ['src/**/*.test.ts'] },
  },
} satisfies KnipConfig;
