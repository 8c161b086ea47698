const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

const OUTPUT_DIRECTORIES = [
  '.tmp',
  'build',
  'screenshots',
  'functions/lib',
  'dev/functions/lib',
  'android/app/build',
  'ios/Pods',
];

// Anchored at the project root: packages in node_modules have directories with the same names.
function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern)},
});
