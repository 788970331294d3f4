module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@domain': './domain' } }],
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // Only the release entry reads .env, and only API_URL: the server's
      // secrets must never reach a phone bundle.
      test: file => file === require.resolve('./index.js'),
      plugins: [
        [
          'module:react-native-dotenv',
          { allowlist: ['API_URL'], allowUndefined: false, quiet: true },
        ],
      ],
    },
  ],
};
