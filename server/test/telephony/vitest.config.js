import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/telephony/*.{asterisk,kannel}.js'],
    globalSetup: './test/support/globalSetup.js',
    // Each file starts its own Asterisk on the ports of the shipped configuration.
    fileParallelism: false,
    testTimeout: 90_000,
    hookTimeout: 90_000,
    expect: { poll: { timeout: 40_000 } },
  },
});
