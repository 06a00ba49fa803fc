import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {createRoutes} from './server/routes.mjs';

const devDirectory = path.dirname(fileURLToPath(import.meta.url));
const projectDirectory = path.dirname(devDirectory);
const port = Number(process.env.PORT ?? 5173);

/** Only src/api/ imports these. */
const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-menu/menu',
];

/** ES modules that are imported by path, and are served without bundling. */
const UNBUNDLED_PACKAGES = [
  '@exodus/bytes',
  'lucide-react-native',
  'unicode-name',
  'unicode-segmenter',
];

/** Bundling these at the start spares a reload when one is first imported. */
function getBundledPackages() {
  const {dependencies} = JSON.parse(
    fs.readFileSync(path.join(projectDirectory, 'package.json'), 'utf8'),
  );
  return Object.keys(dependencies).filter(
    name => ![...DEVICE_PACKAGES, ...UNBUNDLED_PACKAGES].includes(name),
  );
}

function prepareDriveDirectory() {
  if (process.env.DRIVE_DIRECTORY) {
    return path.resolve(process.env.DRIVE_DIRECTORY);
  }
  const directory = path.join(projectDirectory, '.drive');
  if (!fs.existsSync(directory)) {
    fs.cpSync(path.join(devDirectory, 'samples'), directory, {recursive: true});
  }
  return directory;
}

const routesPlugin = {
  name: 'sheaf-routes',
  configureServer(server) {
    server.middlewares.use(createRoutes(prepareDriveDirectory()));
  },
};

export default defineConfig({
  root: devDirectory,
  // Servers on different ports must not overwrite each other's dependencies.
  cacheDir: path.join(projectDirectory, 'node_modules/.vite', String(port)),
  plugins: [
    rnw({babel: {plugins: ['react-native-worklets/plugin']}}),
    routesPlugin,
  ],
  optimizeDeps: {include: getBundledPackages(), exclude: UNBUNDLED_PACKAGES},
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    cors: false,
    fs: {allow: [projectDirectory]},
    watch: {ignored: ['**/samples/**']},
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: ['index.html', 'controls.html'].map(name =>
        path.join(devDirectory, name),
      ),
    },
  },
});
