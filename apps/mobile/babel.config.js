module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: {
      // Both rewrite imports to single modules. react-native-select-dropdown imports all of lodash.
      plugins: ['react-native-paper/babel', '@sigmacomputing/babel-plugin-lodash'],
    },
  },
};
