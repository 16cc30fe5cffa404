const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@contract/(.*)$': '<rootDir>/contract/$1' };

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['<rootDir>/test/phone/nativeModules.ts'],
    transformIgnorePatterns: [
      'node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|@flyerhq|@formatjs))',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{contract,server,src,test}/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.ts$': '<rootDir>/test/support/esbuildTransformer.js' },
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
