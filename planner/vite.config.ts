import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/planner/',
  plugins: [react()],
  resolve: { alias: { '@': fileURLToPath(new URL('../src', import.meta.url)) } },
  // MapLibre alone exceeds the default limit; it loads with the first trip.
  build: { chunkSizeWarningLimit: 1500 },
  server: {
    port: Number(process.env.PLANNER_PORT ?? 5173),
    // In production the API serves the planner, so every other path on this origin is the API's.
    proxy: {
      '^/(?!planner/)': { target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`, ws: true },
    },
  },
});
