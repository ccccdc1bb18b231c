import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { projects: ['{packages/*,apps/*,dev}/vitest.config.{ts,mts}'] },
});
