export default {
  globalSetup: './js/__test__/support/GlobalSetup.js',
  testTimeout: 120000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{js,scripts,server}/__test__/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '/js/__test__/phone/'],
    },
  ],
};
