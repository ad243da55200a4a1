import { resolve } from 'node:path'

import babel from '@rolldown/plugin-babel'
import react from '@vitejs/plugin-react'
import { defineConfig, type Plugin } from 'vite'

const APP_DIRECTORY = resolve(import.meta.dirname, '../..')
const ADDRESS = { host: '127.0.0.1', port: 5173, strictPort: true }
const PAGES = ['index.html', 'standalone.html', 'panel.html']
// React Native libraries ship their browser variants as `.web.js`.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json']

const standaloneRedirect: Plugin = {
  name: 'standalone-redirect',
  apply: (_config, { mode }) => mode === 'standalone',
  configureServer({ middlewares }) {
    middlewares.use((request, response, next) => {
      if (request.url === '/') {
        response.writeHead(302, { Location: '/standalone.html' }).end()
      } else {
        next()
      }
    })
  },
}

export default defineConfig(({ command }) => ({
  plugins: [
    standaloneRedirect,
    react(),
    babel({
      cwd: APP_DIRECTORY,
      plugins: ['react-native-worklets/plugin'],
    }),
  ],
  define: { __DEV__: command === 'serve', global: 'globalThis' },
  envPrefix: 'HOOKLINE_SERVER_URL',
  resolve: {
    alias: {
      'react-native': 'react-native-web',
      '@': resolve(APP_DIRECTORY, 'src'),
    },
    extensions: EXTENSIONS,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions: EXTENSIONS } } },
  server: ADDRESS,
  preview: ADDRESS,
  build: {
    outDir: resolve(APP_DIRECTORY, 'build/preview'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      input: PAGES.map((page) => resolve(import.meta.dirname, page)),
    },
  },
}))
