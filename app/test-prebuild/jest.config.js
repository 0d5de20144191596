/** @type {import('jest').Config} */
module.exports = {
  transform: { '\\.ts$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  testTimeout: 180_000,
};
