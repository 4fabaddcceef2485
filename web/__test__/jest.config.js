export default {
  rootDir: '../..',
  globalSetup: './web/__test__/support/GlobalSetup.js',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/web/__test__/*.test.js'],
  testTimeout: 180000,
  maxWorkers: 2,
  verbose: true,
};
