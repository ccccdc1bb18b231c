import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { maxWorkers: 2, projects: ['{packages/*,apps/*,dev}/vitest.config.{ts,mts}'] },
});
