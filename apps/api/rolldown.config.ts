import { defineConfig } from 'rolldown';
import swc from 'unplugin-swc';

export default defineConfig({
  input: ['src/main.ts', 'src/content-cli.ts'],
  platform: 'node',
  // The workspace packages are source-only, so they are inlined and everything else is imported.
  external: /^(?!@raseef\/|src\/|\.|\/|[A-Za-z]:[\\/]|\0)/,
  plugins: [swc.rolldown()],
  output: { dir: 'dist', cleanDir: true, sourcemap: true },
});
