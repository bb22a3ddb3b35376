module.exports = {
  presets: ['babel-preset-expo'],
  // The preset leaves import() to Metro, and Jest cannot run it.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
