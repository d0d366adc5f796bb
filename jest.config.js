const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/src/$1' };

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
    moduleNameMapper: SOURCE_ALIAS,
  };
}

module.exports = {
  projects: [nodeProject, createPhoneProject('ios'), createPhoneProject('android')],
  testTimeout: 60_000,
};
