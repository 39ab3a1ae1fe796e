const ESM_ONLY = ['uuid', 'nanoid'];
const UNCOMPILED_FOR_PHONES = [
  ...ESM_ONLY,
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'gifted-charts-core',
  'standard-navigation',
];

const allBut = (packages) => [`/node_modules/(?!${packages.join('|')})`];
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/apps/mobile/src/$1' },
  modulePathIgnorePatterns: ['<rootDir>/apps/.*/dist/', '<rootDir>/artifacts/'],
};
const inNode = {
  ...shared,
  testEnvironment: 'node',
  transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
  transformIgnorePatterns: allBut(ESM_ONLY),
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...inNode, displayName: 'domain', testMatch: ['<rootDir>/packages/**/*.test.ts'] },
    { ...inNode, displayName: 'server', testMatch: ['<rootDir>/apps/api/**/*.test.ts'] },
    {
      ...inNode,
      displayName: 'sync',
      testMatch: ['<rootDir>/apps/mobile/**/*.test.ts', '<rootDir>/test/**/*.test.ts'],
    },
    {
      ...shared,
      displayName: 'phone',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/apps/mobile/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      transformIgnorePatterns: allBut(UNCOMPILED_FOR_PHONES),
    },
  ],
};
