module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src', '@domain': './domain' } }],
    'react-native-worklets/plugin',
  ],
  overrides: [
    {
      // The server's settings share .env, and must never reach a phone bundle.
      test: file => /src[\\/]native[\\/]/.test(file ?? ''),
      plugins: [['module:react-native-dotenv', { allowlist: ['API_URL'] }]],
    },
  ],
};
