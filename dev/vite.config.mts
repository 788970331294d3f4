import { defineConfig, mergeConfig } from 'vite';
import { reactNativeWeb } from '../web/reactNativeWeb.mts';

export default defineConfig(({ command }) =>
  mergeConfig(reactNativeWeb(command === 'serve'), {
    root: 'dev/app',
    publicDir: '../../web/public',
  }),
);
