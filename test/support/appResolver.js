const resolveReanimated = require('react-native-reanimated/jest/resolver');

// The prebuilt files of these packages contain untransformed worklets. jest-utils must share the
// gesture registry of the source build.
const SOURCE_PATHS = {
  '@gorhom/bottom-sheet': '@gorhom/bottom-sheet/src',
  'react-native-gesture-handler': 'react-native-gesture-handler/src',
  'react-native-gesture-handler/jest-utils':
    'react-native-gesture-handler/src/jestUtils',
};

module.exports = (request, options) =>
  resolveReanimated(SOURCE_PATHS[request] ?? request, options);
