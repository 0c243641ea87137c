import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVELOPMENT_CODE = {
  regex: '^(\\.\\.?/)+(dev|test|bench|scripts)/',
  message: 'Shipped code must not import development code.',
};
const DEVICE_CODE = {
  regex: '(^@/platform|^\\.|/platform)/device(/|$)',
  message: 'Only index.js imports src/platform/device.',
};
const PHONE_ONLY_MODULES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@invertase/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-share',
    'react-native-webview',
  ],
  allowTypeImports: true,
  message: 'Only src/platform/device imports a phone-only module.',
};
const OTHER_PROGRAMS = {
  regex: '^(\\.\\./)+(engine|server)/|^three(/|$)',
  message: 'The app reaches the engine and the server through contracts/.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the index adds 2.3 MB.',
};
const REACT = {
  regex: '^(react|react-native|@tanstack/react-query)$|^@react-navigation/',
  allowTypeImports: true,
  message: 'Feature directories hold no React.',
};

const FEATURES = [
  'automation',
  'backup',
  'conversion',
  'engineClient',
  'handbook',
  'importer',
  'sync',
];
const UI_LAYERS = ['screens', 'components', 'hooks', 'navigation', 'theme'];
const APP_RULES = [
  DEVELOPMENT_CODE,
  DEVICE_CODE,
  PHONE_ONLY_MODULES,
  OTHER_PROGRAMS,
  ICON_INDEX,
];

function forbidLayers(layers) {
  return {
    regex: `^(@/|(\\.\\./)+)(${layers.join('|')})(/|$)`,
    message: 'Dependencies point from screens toward the catalog.',
  };
}

function forbidPrograms(programs) {
  return {
    regex: `^@/|^(\\.\\./)+(${programs.join('|')})/`,
    message: 'This directory imports only contracts/ and libraries.',
  };
}

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['.cache', 'android', 'ios', 'vendor', '**/generated']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['{src,engine,server,contracts}/**/*.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictImports('src', APP_RULES),
  restrictImports('src/components', [...APP_RULES, forbidLayers(['screens'])]),
  restrictImports('src/{hooks,store,theme}', [
    ...APP_RULES,
    forbidLayers(['screens', 'components']),
  ]),
  restrictImports(`src/{${FEATURES.join(',')},utils}`, [
    ...APP_RULES,
    REACT,
    forbidLayers(UI_LAYERS),
  ]),
  restrictImports('src/{catalog,platform}', [
    ...APP_RULES,
    REACT,
    forbidLayers([...UI_LAYERS, ...FEATURES, 'store']),
  ]),
  restrictImports('src/platform/device', [
    DEVELOPMENT_CODE,
    OTHER_PROGRAMS,
    forbidLayers(UI_LAYERS),
  ]),
  restrictImports('engine', [
    DEVELOPMENT_CODE,
    forbidPrograms(['src', 'server']),
  ]),
  restrictImports('server', [
    DEVELOPMENT_CODE,
    forbidPrograms(['src', 'engine']),
  ]),
  restrictImports('contracts', [
    DEVELOPMENT_CODE,
    forbidPrograms(['src', 'engine', 'server']),
  ]),
);
