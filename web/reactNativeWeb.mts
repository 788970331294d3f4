import { babel } from '@rollup/plugin-babel';
import react from '@vitejs/plugin-react';
import type { UserConfig } from 'vite';

const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

/** Gestures and animations need the worklets plugin, in their libraries and in our code. */
const worklets = () =>
  babel({
    babelrc: false,
    configFile: false,
    babelHelpers: 'bundled',
    skipPreflightCheck: true,
    extensions: ['.js', '.ts', '.tsx'],
    include: [
      /src\/components\//,
      /node_modules\/react-native-(?:reanimated|worklets|gesture-handler)\//,
    ],
    parserOpts: { plugins: ['jsx', 'typescript'] },
    plugins: ['react-native-worklets/plugin'],
  });

/** What it takes to run React Native screens in a browser. */
export const reactNativeWeb = (isDevelopment: boolean): UserConfig => ({
  plugins: [{ ...worklets(), enforce: 'pre' }, react()],
  define: { global: 'globalThis', __DEV__: String(isDevelopment) },
  resolve: {
    extensions,
    tsconfigPaths: true,
    alias: { 'react-native': 'react-native-web' },
  },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, plugins: [worklets()] },
  },
  // The content policy allows no inlined fonts.
  build: {
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 1_500,
    emptyOutDir: true,
  },
});
