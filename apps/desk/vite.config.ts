import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/desk/',
  plugins: [react()],
  // One script on purpose: an open desk keeps working when the server is upgraded or unreachable.
  build: { chunkSizeWarningLimit: 1000 },
});
