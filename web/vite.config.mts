import { defineConfig, mergeConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';
import { VitePWA } from 'vite-plugin-pwa';
import { API_PATHS } from '../domain/api.ts';
import { reactNativeWeb } from './reactNativeWeb.mts';

const installable = VitePWA({
  registerType: 'autoUpdate',
  manifest: {
    name: 'Gramsmith',
    short_name: 'Gramsmith',
    description: 'Name the macros. Get the serving.',
    theme_color: '#F0593F',
    background_color: '#F0593F',
    icons: [192, 512].flatMap(size =>
      ['any', 'maskable'].map(purpose => ({
        src: `/icon-${size}.png`,
        sizes: `${size}x${size}`,
        type: 'image/png',
        purpose,
      })),
    ),
  },
  workbox: {
    globPatterns: ['**/*.{html,js,css,svg,ttf}', '**/inter-latin-*.woff2'],
    navigateFallbackDenylist: [API_PATHS],
    // The barcode decoder and other alphabets are kept once they have been needed.
    runtimeCaching: [
      {
        urlPattern: /\/assets\//,
        handler: 'CacheFirst',
        options: { cacheName: 'on-demand', expiration: { maxEntries: 30 } },
      },
    ],
  },
});

export default defineConfig(
  mergeConfig(reactNativeWeb(false), {
    root: 'web',
    plugins: [
      installable,
      compression({ include: /assets\/.*\.(?:js|css|ttf|wasm)$/ }),
    ],
    build: { outDir: '../dist/web' },
  }),
);
