export default {
  rootDir: '..',
  roots: ['backend', 'common'],
  testMatch: ['**/*.test.js'],
  transform: {},
  globalSetup: './backend/test/support/prepareTemplate.js',
  globalTeardown: './backend/test/support/removeTemplate.js',
  testTimeout: 120000,
  workerIdleMemoryLimit: '1GB',
};
