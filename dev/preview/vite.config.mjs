import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const PROJECT_DIRECTORY = path.resolve(PREVIEW_DIRECTORY, '../..');
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig({
  root: PREVIEW_DIRECTORY,
  appType: 'mpa',
  // Serves build/map at /map/.
  publicDir: path.join(PROJECT_DIRECTORY, 'build'),
  // Servers that run at the same time need separate directories.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY ?? path.join(PROJECT_DIRECTORY, 'node_modules/.vite'),
  define: {__DEV__: 'true', global: 'globalThis'},
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions: EXTENSIONS},
  optimizeDeps: {
    entries: ['index.html', 'phone.html'],
    // react-native-animatable ships JSX in .js files.
    rolldownOptions: {resolve: {extensions: EXTENSIONS}, moduleTypes: {'.js': 'jsx'}},
  },
  server: {host: '127.0.0.1', fs: {allow: [PROJECT_DIRECTORY]}},
});
