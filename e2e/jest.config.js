module.exports = {
  globalSetup: '<rootDir>/support/globalSetup.js',
  globalTeardown: '<rootDir>/support/globalTeardown.js',
  // Playwright sends functions to the page as source text, so Babel must not rewrite them.
  transform: {},
  maxWorkers: 1,
  testTimeout: 90000,
};
