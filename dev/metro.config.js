const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

// A phone would fetch each `import()` by its path from this folder, and no URL reaches ../src.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
