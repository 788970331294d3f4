const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@domain/(.*)$': '<rootDir>/domain/$1',
};

/** Domain, service and server tests (`*.test.ts`), run on plain Node. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/**/*.test.ts'],
  moduleNameMapper,
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  // These packages ship ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!(?:uuid|jose)/)'],
};

/** App tests (`*.test.tsx`) under the React Native preset. `*.ios.test.tsx` runs on iOS only. */
const createPhoneProject = (platform, otherPlatform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch: ['<rootDir>/**/*.test.tsx', `!**/*.${otherPlatform}.test.tsx`],
  moduleNameMapper,
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  transform: {
    '\\.(?:m?js|tsx?)$': [
      'babel-jest',
      {
        plugins: [
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-export-namespace-from',
        ],
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@react-navigation|@sayem314|uuid/|jose/)',
  ],
});

module.exports = {
  testTimeout: 60_000,
  // Each worker opens its own PostgreSQL pools.
  maxWorkers: 2,
  projects: [
    nodeProject,
    createPhoneProject('ios', 'android'),
    createPhoneProject('android', 'ios'),
  ],
};
