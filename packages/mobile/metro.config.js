const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // npm installs a workspace's packages at the repository root.
  watchFolders: [path.resolve(__dirname, '../../node_modules')],
});
