const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

/** Prefixes of the packages that ship Flow, ES modules, worklets or font files. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'pretendard-std',
];

/** `*.test.ts` runs in plain Node. */
const nodeProject = {
  displayName: 'lib',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,dev,test,plugins}/**/*.test.ts'],
  moduleNameMapper: SOURCE_ALIAS,
};

/** `*.test.tsx` runs once under each phone's preset. */
function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    moduleNameMapper: {
      ...SOURCE_ALIAS,
      // Metro resolves this to the source too. The compiled build has no worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeMocks.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  // With a cold cache, the first test of a file also waits for Babel to compile React Native.
  testTimeout: 180_000,
};
