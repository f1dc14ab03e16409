module.exports = {
  presets: ['babel-preset-expo'],
  // Jest runs CommonJS, where `import()` throws.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
