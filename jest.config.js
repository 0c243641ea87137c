const { availableParallelism } = require('node:os');

const ESM_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-documents/picker',
  'jose',
  'meshoptimizer',
  'three',
  'uuid',
];
const SWC_TRANSFORM = ['@swc/jest', { jsc: { target: 'es2022' } }];

const nodeProject = {
  testEnvironment: 'node',
  resolver: '<rootDir>/test/support/nodeResolver.js',
  transform: {
    '\\.(m?js|tsx?)$': SWC_TRANSFORM,
  },
  transformIgnorePatterns: [`node_modules/(?!(${ESM_PACKAGES.join('|')})/)`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contracts/(.*)$': '<rootDir>/contracts/$1',
  },
};

const BABEL_PACKAGES = [
  '@gorhom/[^/]+',
  '@react-native[^/]*/[^/]+',
  'react-native[^/]*',
];
const SWC_PACKAGES = [
  ...ESM_PACKAGES,
  '@react-navigation/[^/]+',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

// Babel is far slower than SWC, so it gets only the code with Flow types or worklets.
const appProject = {
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/test/support/appResolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpApp.js'],
  transform: {
    [`node_modules/(${SWC_PACKAGES.join('|')})/.+\\.m?js$`]: SWC_TRANSFORM,
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${[...BABEL_PACKAGES, ...SWC_PACKAGES].join('|')})/)`,
  ],
};

module.exports = {
  testTimeout: 120_000,
  // Jest's default is one worker on two cores, which idles while a test waits for the browser.
  maxWorkers: Math.min(3, availableParallelism()),
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/e2e/'],
    },
    {
      ...appProject,
      displayName: 'app',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
    },
    {
      ...nodeProject,
      displayName: 'e2e',
      globalSetup: '<rootDir>/test/e2e/support/globalSetup.mjs',
      setupFilesAfterEnv: ['<rootDir>/test/e2e/support/matchers.ts'],
      testMatch: ['<rootDir>/test/e2e/**/*.test.ts'],
    },
  ],
};
