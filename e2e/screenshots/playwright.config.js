const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.capture.js',
  outputDir: '../../test-results',
  timeout: 240_000,
  projects: VIEWPORTS.flatMap((viewport) =>
    ['light', 'dark'].map((colorScheme) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: {
        viewport,
        colorScheme,
        deviceScaleFactor: 2,
        contextOptions: { reducedMotion: 'reduce' },
      },
    })),
  ),
};
