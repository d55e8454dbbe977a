const { getDefaultConfig } = require('expo/metro-config');

// Worklets 0.5 takes a browser for a phone unless this module of its own runs first.
const WORKLETS_FIRST = ['../runtimeKind', '../runtimeKind.js'];

const config = getDefaultConfig(__dirname);

// On two cores Metro would use one.
config.maxWorkers = Math.max(config.maxWorkers, 2);

// The web build holds a copy of app.json, which Metro's cache would otherwise keep after an edit.
config.cacheVersion = JSON.stringify(require('./app.json'));

// A module runs when it is first used, so the shelf never pays for a toy or an adult screen.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    nonInlinedRequires: ['react', 'react/jsx-runtime', 'react-native', ...WORKLETS_FIRST],
  },
});

module.exports = config;
