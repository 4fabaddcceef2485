// Checks against the official files, which are not part of the repository.
export default {
  rootDir: '..',
  globalSetup: './js/__test__/support/GlobalSetup.js',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/checks/**/*.test.js'],
  testTimeout: 900000,
};
