const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads a WebAssembly file in the browser.
config.resolver.assetExts.push('wasm');
config.resolver.blockList.push(/[\\/]\.(venv|data|tools)[\\/]/);

module.exports = config;
