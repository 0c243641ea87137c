module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { cwd: __dirname, alias: { '@': './src', '@contracts': './contracts' } },
    ],
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-class-static-block',
    // The worklets plugin must run last.
    'react-native-worklets/plugin',
  ],
};
