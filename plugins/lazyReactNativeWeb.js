// React Native Web's index, with each part run on first use as React Native's own are.
// The router imports the index, which otherwise runs every list and input before the shelf.
const parts = require.context(
  '../node_modules/react-native-web/dist/exports',
  true,
  /^\.\/\w+\/index\.js$/,
);

Object.defineProperty(exports, '__esModule', { value: true });
for (const file of parts.keys()) {
  const name = file.split('/')[1].replace('createElement', 'unstable_createElement');
  Object.defineProperty(exports, name, { enumerable: true, get: () => parts(file).default });
}
