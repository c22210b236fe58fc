import path from 'node:path'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { createRegisterPlugin } from './vite/registerPlugin'
import { createWorkletsPlugin } from './vite/workletsPlugin'

/** `.web.js` selects the browser files that the libraries ship. */
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']

const rolldownOptions = { checks: { bundlerTimings: false } }

const serverOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PORT || 5173),
  strictPort: true,
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' }
  return {
    root: import.meta.dirname,
    plugins: [react(), createWorkletsPlugin(/\.(js|tsx?)$/), createRegisterPlugin()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      tsconfigPaths: true,
    },
    optimizeDeps: {
      // It finds its .wasm file relative to its own module.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: { resolve: { extensions }, plugins: [createWorkletsPlugin(/\.js$/)] },
    },
    worker: { format: 'es', rolldownOptions },
    server: serverOptions,
    preview: serverOptions,
    build: {
      outDir: path.resolve(import.meta.dirname, '../build/preview'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions,
    },
  }
})
