// Used by Jest, and by Metro through the file of the same name in each app.
module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves the components of React Native Paper that are not imported out of a release bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
