import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { transformSync } from '@babel/core';
import react from '@vitejs/plugin-react';
import workletsManifest from 'react-native-worklets/package.json' with { type: 'json' };
import { defineConfig, type Plugin } from 'vite';

const resolveProjectPath = (path: string) =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const workletsCacheDirectory = resolveProjectPath('.cache/worklets');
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

/** Babel takes most of the build's time, so its output is cached by content. */
function transformWorklets(code: string, filename: string): string {
  const cacheKey = createHash('sha1')
    .update(workletsManifest.version + filename + code)
    .digest('hex');
  const cachePath = `${workletsCacheDirectory}/${cacheKey}`;
  if (existsSync(cachePath)) {
    return readFileSync(cachePath, 'utf8');
  }
  const output = transformSync(code, {
    filename,
    configFile: false,
    parserOpts: {
      plugins: /\.tsx?$/.test(filename) ? ['typescript', 'jsx'] : ['jsx'],
    },
    plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
  })!.code!;
  mkdirSync(workletsCacheDirectory, { recursive: true });
  writeFileSync(cachePath, output);
  return output;
}

/** Reanimated needs its Babel plugin on the web as well, to capture each worklet's closure. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /^(?!.*node_modules).*\/src\/.*\.tsx?$|node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|useFrameCallback|Gesture\.|with(Timing|Spring|Decay)\(/,
    },
    handler: transformWorklets,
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
