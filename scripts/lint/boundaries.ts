import type { Linter } from 'eslint';

interface Ban {
  regex: string;
  message: string;
}

function workspaces(...names: string[]): Ban {
  return {
    regex: `^@crm/(${names.join('|')})(/|$)`,
    message: 'Imports run one way: app → client → core ← server.',
  };
}

const otherWorkspaceByPath: Ban = {
  regex: String.raw`^(\.\./)+(apps/|packages/)?(app|client|core|server)/src/`,
  message: 'Import another workspace by its package name.',
};
const node: Ban = { regex: '^node:', message: 'This code also runs on phones and in browsers.' };
const react: Ban = { regex: '^react(-dom)?(/|$)', message: 'React belongs to the app.' };
const reactNative: Ban = {
  regex: '^@?(react-native|expo)([-/]|$)',
  message: 'Platform code belongs in apps/app/src/platform.',
};
const iconBarrel: Ban = {
  regex: '^lucide-react-native$',
  message: 'Import from lucide-react-native/icons/<name>: the index bundles every icon.',
};

const BANS: Record<string, Ban[]> = {
  'packages/core': [workspaces('client', 'app', 'server'), node, react, reactNative],
  'packages/client': [workspaces('app', 'server'), node, reactNative],
  'apps/app': [workspaces('server'), node, iconBarrel],
  'apps/server': [workspaces('client', 'app'), react, reactNative],
};

/** What each workspace may not import. Tests are free to join a client to a server. */
export function importBoundaries(tests: string[]): Linter.Config[] {
  return Object.entries(BANS).map(([workspace, bans]) => ({
    files: [`${workspace}/src/**/*.{ts,tsx}`],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [otherWorkspaceByPath, ...bans].map((ban) => ({
            ...ban,
            allowTypeImports: ban === iconBarrel,
          })),
        },
      ],
    },
  }));
}
