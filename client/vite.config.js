import {fileURLToPath} from 'node:url';
import babel from '@babel/core';
import {defineConfig, transformWithOxc} from 'vite';

const pathTo = relative => fileURLToPath(new URL(relative, import.meta.url));

const APP_FILES = /\/client\/(src|web)\/.*\.js$/;
const LIBRARIES_WITH_JSX =
  /node_modules\/(react-native-(calendars|toast-message|reanimated|swipe-gestures)|@react-native-vector-icons)\/.*\.js$/;

const jsxInJs = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: {id: [APP_FILES, LIBRARIES_WITH_JSX]},
    handler: (code, id) =>
      transformWithOxc(code, id, {lang: 'jsx', jsx: {runtime: 'automatic'}}),
  },
};

// Without this step, animations freeze silently.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {id: APP_FILES, code: 'react-native-reanimated'},
    handler: (code, filename) =>
      babel.transformAsync(code, {
        filename,
        configFile: false,
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      }),
  },
};

export default defineConfig({
  root: pathTo('web'),
  base: '/app/',
  plugins: [jsxInJs, worklets],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [
      '.web.js',
      '.web.ts',
      '.web.tsx',
      '.js',
      '.ts',
      '.tsx',
      '.json',
    ],
  },
  build: {
    outDir: pathTo('../backend/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {checks: {moduleLevelDirective: false}},
  },
});
