const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// Both lie outside client/: npm hoists a workspace's packages to the root.
module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../common', '../node_modules'].map(folder =>
    path.join(__dirname, folder),
  ),
});
