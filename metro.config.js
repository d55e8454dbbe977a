const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so the shelf never pays for a toy or an adult screen.
config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    inlineRequires: true,
    // Worklets 0.5 takes a browser for a phone unless its runtimeKind module runs first.
    nonInlinedRequires: ['react', 'react/jsx-runtime', 'react-native', '../runtimeKind'],
  },
});

module.exports = config;
