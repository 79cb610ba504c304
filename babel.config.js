module.exports = {
  presets: ['module:@react-native/babel-preset'],
  env: {
    // Rewrites react-native-paper imports so that the release bundle contains only the components in use.
    production: {plugins: ['react-native-paper/babel']},
  },
};
