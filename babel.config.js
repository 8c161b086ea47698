const path = require('node:path');

const dotenvOptions = {
  path: path.join(__dirname, '.env'),
  allowlist: [
    'FIREBASE_API_KEY',
    'FIREBASE_PROJECT_ID',
    'FIREBASE_APP_ID',
    'FIREBASE_FUNCTIONS_REGION',
  ],
  quiet: true,
};

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod publishes `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    {
      // The plugin also inlines `process.env` reads, so it is limited to one module.
      test: filename => filename === path.join(__dirname, 'src/config/environment.ts'),
      plugins: [['module:react-native-dotenv', dotenvOptions]],
    },
  ],
};
