const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const IGNORED_DIRECTORIES = ['server', 'bench', 'dev/data', 'screenshots', 'test-results'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const config = getDefaultConfig(__dirname);

// expo-sqlite loads a WebAssembly file in the browser preview.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  IGNORED_DIRECTORIES.map(createDirectoryPattern),
].flat();

module.exports = config;
