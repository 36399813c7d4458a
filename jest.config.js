// These packages ship only ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  '@?(jest-)?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@shopify/flash-list',
  '@brazilian-utils',
  '@streamparser',
  'n2words',
  'to-words',
  'qr',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const phoneProjects = ['ios', 'android'].map((platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  moduleNameMapper: { '\\.css$': '<rootDir>/test/support/emptyModule.js', ...sharedConfig.moduleNameMapper },
  setupFilesAfterEnv: ['<rootDir>/test/support/phoneSetup.tsx'],
  testMatch: ['<rootDir>/test/{acceptance,components,platform}/**/*.test.{ts,tsx}'],
}));

module.exports = {
  // The first test of a run also compiles React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: '<rootDir>/test/support/nodeEnvironment.js',
      testMatch: ['<rootDir>/test/{config,db,dev,domain,i18n,operations,templates,theme}/**/*.test.ts'],
    },
    ...phoneProjects,
  ],
};
