import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {ROOT_DIRECTORY} from './project_files';

const BUILD_TIMEOUT_MS = 600000;
const HERMESC_DIRECTORIES = {darwin: 'osx-bin', linux: 'linux64-bin'};
const HERMESC_PATH = path.join(
  ROOT_DIRECTORY,
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
/** React Native ships no Linux hermesc for Arm. */
const testWithHermesc =
  process.platform === 'linux' && process.arch !== 'x64' ? test.skip : test;

let outputDirectory;
let bundlePath;
let sourcePaths;

beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'sheaf-bundle-'));
  bundlePath = path.join(outputDirectory, 'main.jsbundle');
  const sourceMapPath = `${bundlePath}.map`;
  // These are the options of Xcode's release build.
  const options = {
    platform: 'ios',
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  };
  execFileSync(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'bundle',
      ...Object.entries(options).map(([name, value]) => `--${name}=${value}`),
    ],
    {
      cwd: ROOT_DIRECTORY,
      env: {...process.env, NODE_ENV: 'production'},
      stdio: 'pipe',
      timeout: BUILD_TIMEOUT_MS,
    },
  );
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  sourcePaths = sources.map(source => path.relative(ROOT_DIRECTORY, source));
}, BUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, {recursive: true, force: true}));

test('contains the app and the device platform', () => {
  expect(sourcePaths).toEqual(
    expect.arrayContaining(['src/screens/App.js', 'src/api/platform.js']),
  );
});

test('contains nothing from dev/, test/ or bench/', () => {
  const pattern = /^(dev|test|bench)\//;
  expect(sourcePaths.filter(source => pattern.test(source))).toEqual([]);
});

test('contains no library of the preview', () => {
  const pattern = /^node_modules\/(@codemirror|react-native-web|react-dom)\//;
  expect(sourcePaths.filter(source => pattern.test(source))).toEqual([]);
});

testWithHermesc(
  'compiles with hermesc',
  () => {
    const bytecodePath = path.join(outputDirectory, 'main.hbc');
    const flags = ['-emit-binary', '-O', '-w', '-out', bytecodePath];
    execFileSync(HERMESC_PATH, [...flags, bundlePath], {stdio: 'pipe'});
    expect(fs.statSync(bytecodePath).size).toBeGreaterThan(0);
  },
  BUILD_TIMEOUT_MS,
);
