module.exports = {
  dependencies: {
    // Android identifies the user through Credential Manager instead.
    '@invertase/react-native-apple-authentication': {
      platforms: { android: null },
    },
  },
};
