import {defineConfig} from 'vite';

// .web.js selects the libraries' own web builds.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// Without jsnext:main, moment and its locale files share one instance.
const mainFields = ['browser', 'module', 'main'];
// react-native-calendars and react-native-toast-message publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  define: {global: 'globalThis', __DEV__: mode !== 'production'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
    mainFields,
  },
  optimizeDeps: {rolldownOptions: {moduleTypes, resolve: {extensions}}},
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes, checks: {moduleLevelDirective: false}},
  },
}));
