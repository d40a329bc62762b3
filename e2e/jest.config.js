import backend from '../backend/jest.config.js';

export default {
  ...backend,
  roots: ['e2e'],
  globalSetup: './e2e/support/prepareApp.js',
};
