// These libraries are published as ES modules, JSX or TypeScript.
const PHONE_LIBRARIES = ['react-native', '@react-native', '@react-navigation', 'standard-navigation'];

const phoneProject = (system) => ({
  displayName: system,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: system, platforms: ['android', 'ios', 'native']},
  resolver: '<rootDir>/js/__test__/phone/support/Resolver.cjs',
  setupFilesAfterEnv: [
    '<rootDir>/js/__test__/phone/support/NativeLibraries.js',
    '<rootDir>/js/__test__/phone/support/SilentConsole.js',
  ],
  testMatch: ['<rootDir>/js/__test__/phone/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${PHONE_LIBRARIES.join('|')})`],
});

export default {
  globalSetup: './js/__test__/support/GlobalSetup.js',
  testTimeout: 300000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{js,scripts,server}/__test__/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '/js/__test__/phone/'],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
