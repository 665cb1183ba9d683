import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  root: import.meta.dirname,
  // The console is served under its function's path.
  base: './',
  plugins: [react()],
  build: { sourcemap: true, chunkSizeWarningLimit: 1000 },
});
