const UNCOMPILED_PACKAGES = [
  '@react-native',
  'react-native',
  '@react-navigation',
  'standard-navigation',
  '@dr.pogodin',
  'recyclerlistview',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // Named, so that it also covers common/ and the hoisted packages.
  transform: {
    '^.+\\.(js|ts|tsx)$': [
      'babel-jest',
      {configFile: require.resolve('./babel.config.cjs')},
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUp.js'],
  testTimeout: 60000,
};
