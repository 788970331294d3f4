const STAND_INS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Shipped code takes no stand-ins: a dev entry hands them in.',
};
const SERVER = {
  group: ['**/server/**'],
  message: 'The app reaches the server over HTTP only.',
};
const APP = {
  group: ['@/**', '**/src/**', 'react', 'react-native*', 'jotai', 'axios'],
  message: 'Rules and server code know nothing of the app.',
};
const PLATFORM = {
  group: ['@/native/**', '**/web/**'],
  message: 'Only an entry point picks the platform’s services.',
};
const INTERFACE = {
  group: ['@/screens/**', '@/components/**', '@/hooks/**'],
  message: 'Data flows from the store to the screens, not back.',
};
const STORE = {
  group: ['@/services/**'],
  allowTypeImports: true,
  message: 'Screens and components reach services through a hook.',
};

const forbid = (files, ...patterns) => ({
  files,
  excludedFiles: ['*.test.*'],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [STAND_INS, ...patterns] },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['dist', 'android', 'ios', 'test-results'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-undef': 'off',
      },
    },
    { files: ['src/**', 'domain/**'], rules: { 'no-console': 'error' } },
    forbid(['./index.js', 'App.tsx', 'web/**', 'src/native/**'], SERVER),
    forbid(['src/{hooks,navigation,theme}/**'], SERVER, PLATFORM),
    forbid(['src/{services,store}/**'], SERVER, PLATFORM, INTERFACE),
    forbid(['src/{screens,components}/**'], SERVER, PLATFORM, STORE),
    forbid(['server/**'], APP),
    forbid(['domain/**'], APP, SERVER, {
      group: ['node:*', 'pg', 'drizzle-orm*', 'hono*', '@react-native*'],
      message: 'Rules are pure: no storage and no network.',
    }),
  ],
};
