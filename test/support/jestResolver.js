const resolveReanimated = require('react-native-reanimated/jest/resolver');

// The prebuilt files of these packages contain untransformed worklets.
const SOURCE_PACKAGES = [
  '@gorhom/bottom-sheet',
  'react-native-gesture-handler',
];

module.exports = (request, options) =>
  resolveReanimated(
    SOURCE_PACKAGES.includes(request) ? `${request}/src` : request,
    options,
  );
