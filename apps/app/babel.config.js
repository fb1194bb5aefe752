module.exports = {
  presets: ['babel-preset-expo'],
  // Keeps each English message in the bundle, so that the build never waits on extraction.
  plugins: [['@lingui/babel-plugin-lingui-macro', { descriptorFields: 'message' }]],
};
