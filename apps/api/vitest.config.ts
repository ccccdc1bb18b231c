import swc from 'unplugin-swc';
import { defineProject } from 'vitest/config';

export default defineProject({
  // Nest's dependency injection needs the decorator metadata that SWC emits.
  plugins: [swc.vite()],
  oxc: false,
  // Each test has a server and database of its own, so files can share their loaded modules.
  test: { name: 'api', isolate: false, testTimeout: 60_000, hookTimeout: 60_000 },
});
