module.exports = {
  presets: [require.resolve('expo/internal/babel-preset')],
  // Metro splits the bundle at import(); Jest cannot run it.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
