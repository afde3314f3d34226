const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** A dev entry's Metro config: the default, plus the repository root, where the app's source is. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  return { ...config, watchFolders: [path.resolve(projectRoot, '../..')] };
};
