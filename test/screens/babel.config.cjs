// Lazy imports spare Jest from transforming the many library modules that the app never uses.
module.exports = { presets: [['babel-preset-expo', { lazyImports: () => true }]] };
