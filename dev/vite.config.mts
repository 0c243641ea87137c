import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const resolveProjectPath = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const extensions = [
  '.web.mjs',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** Reanimated needs its Babel plugin on the web as well, to capture each worklet's closure. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\/src\/.*\.tsx?$|node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|with(Timing|Spring|Decay)\(/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {
          plugins: /\.tsx?$/.test(filename) ? ['typescript', 'jsx'] : ['jsx'],
        },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return result?.code;
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: resolveProjectPath('dev'),
  cacheDir: resolveProjectPath('.cache/vite'),
  plugins: [workletsPlugin, react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: {
    extensions,
    alias: {
      '@': resolveProjectPath('src'),
      '@contracts': resolveProjectPath('contracts'),
      'react-native': 'react-native-web',
    },
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      moduleTypes,
      plugins: [workletsPlugin],
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 20_000,
    rolldownOptions: { moduleTypes },
  },
}));
