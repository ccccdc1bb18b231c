import swc from 'unplugin-swc';
import { defineProject } from 'vitest/config';

export default defineProject({
  // Nest's dependency injection needs the decorator metadata that SWC emits.
  plugins: [swc.vite()],
  oxc: false,
  test: { name: 'api', testTimeout: 60_000, hookTimeout: 60_000 },
});
