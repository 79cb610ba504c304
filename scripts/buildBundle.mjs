// Builds the Android release bundle with the commands and flags of React Native's Gradle task, and checks the result.
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';

const MAX_BYTECODE_BYTES = 3_500_000;
const DEVELOPMENT_DIRECTORIES = ['dev', '__tests__'];
const HERMESC_PATHS = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

const rootDirectory = path.resolve(fileURLToPath(import.meta.url), '../..');
const outputDirectory = path.join(rootDirectory, 'build/android');
const bundlePath = path.join(outputDirectory, 'index.android.js');
const sourceMapPath = `${bundlePath}.map`;
const bytecodePath = path.join(outputDirectory, 'index.android.bundle');

const runCommand = (file, args) => execFileSync(file, args, {cwd: rootDirectory, stdio: 'inherit'});
const formatMegabytes = byteCount => `${(byteCount / 1e6).toFixed(2)} MB`;

function runMetro() {
  const options = {
    '--platform': 'android',
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': 'index.js',
    '--bundle-output': bundlePath,
    '--sourcemap-output': sourceMapPath,
    '--assets-dest': path.join(outputDirectory, 'res'),
  };
  const cliPath = path.join(rootDirectory, 'node_modules/react-native/cli.js');
  runCommand(process.execPath, [cliPath, 'bundle', '--reset-cache', ...Object.entries(options).flat()]);
}

function runHermesc() {
  const hermescPath = path.join(rootDirectory, 'node_modules/hermes-compiler/hermesc', HERMESC_PATHS[process.platform]);
  runCommand(hermescPath, ['-w', '-emit-binary', '-O', '-output-source-map', '-out', bytecodePath, bundlePath]);
}

function findDevelopmentModules() {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources
    .map(source => path.relative(rootDirectory, source))
    .filter(modulePath => DEVELOPMENT_DIRECTORIES.includes(modulePath.split(path.sep)[0]));
}

rmSync(outputDirectory, {recursive: true, force: true});
mkdirSync(outputDirectory, {recursive: true});
runMetro();
runHermesc();

const bytecodeBytes = statSync(bytecodePath).size;
console.log(`Hermes bytecode: ${formatMegabytes(bytecodeBytes)} (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`);
if (bytecodeBytes > MAX_BYTECODE_BYTES) {
  console.error(`The bytecode has ${bytecodeBytes} bytes, more than MAX_BYTECODE_BYTES (${MAX_BYTECODE_BYTES}).`);
  process.exitCode = 1;
}

const developmentModules = findDevelopmentModules();
if (developmentModules.length > 0) {
  console.error(`The release bundle contains development modules: ${developmentModules.join(', ')}`);
  process.exitCode = 1;
}
