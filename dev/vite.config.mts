import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { serveMapTiles } from './map/tileServer.mts';
import { transformWorklets } from './workletsPlugin.mts';

// Only libraries have .web files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  clearScreen: false,
  plugins: [transformWorklets(), react(), serveMapTiles()],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions }, moduleTypes, plugins: [transformWorklets()] },
  },
  build: {
    // Unminified code builds faster, and keeps its names in stack traces and profiles.
    minify: false,
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      moduleTypes,
      checks: { bundlerTimings: false },
    },
  },
}));
