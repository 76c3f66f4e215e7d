const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Must be last.
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Like Metro, Jest then loads only the library modules that are used.
      test: filename => filename?.includes('node_modules'),
      env: {
        test: {
          presets: [[PRESET, { lazyImportExportTransform: () => true }]],
        },
      },
    },
  ],
};
