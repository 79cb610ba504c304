import {execFile} from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const SCRIPT_PATH = path.join(__dirname, '../../scripts/buildMap.mjs');

const buildMap = directory => promisify(execFile)(process.execPath, [SCRIPT_PATH, directory]);

let parentDirectory;
let outputDirectory;

beforeAll(async () => {
  parentDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'earmark-map-'));
  outputDirectory = path.join(parentDirectory, 'assets/map');
  await Promise.all([buildMap(outputDirectory), buildMap(outputDirectory)]);
});

afterAll(() => fs.rmSync(parentDirectory, {recursive: true}));

test('two concurrent builds leave one complete map and no temporary directory', () => {
  expect(fs.readdirSync(path.dirname(outputDirectory))).toEqual(['map']);
  expect(fs.readdirSync(path.join(outputDirectory, 'tiles'))).toHaveLength(4 ** 2 + 4 ** 5);
});

test('the whole map takes at most 10 MB', () => {
  const byteCount = fs
    .readdirSync(outputDirectory, {recursive: true})
    .reduce((sum, name) => sum + fs.statSync(path.join(outputDirectory, name)).size, 0);

  expect(byteCount).toBeLessThanOrEqual(10_000_000);
});

test('current output is left alone', async () => {
  const getInode = () => fs.statSync(path.join(outputDirectory, 'map.js')).ino;
  const expectedInode = getInode();

  await buildMap(outputDirectory);

  expect(getInode()).toBe(expectedInode);
});

test('output of other inputs is replaced', async () => {
  const staleDirectory = path.join(parentDirectory, 'stale');
  fs.mkdirSync(staleDirectory);
  fs.writeFileSync(path.join(staleDirectory, 'input-hash.txt'), 'stale');
  fs.writeFileSync(path.join(staleDirectory, 'obsolete.js'), '');

  await buildMap(staleDirectory);

  expect(fs.readdirSync(staleDirectory).sort()).toEqual(fs.readdirSync(outputDirectory).sort());
});

test('a directory with other content is refused and kept', async () => {
  const foreignDirectory = path.join(parentDirectory, 'documents');
  fs.mkdirSync(foreignDirectory);
  fs.writeFileSync(path.join(foreignDirectory, 'notes.txt'), 'text');

  await expect(buildMap(foreignDirectory)).rejects.toThrow('is not a map build');
  expect(fs.readdirSync(foreignDirectory)).toEqual(['notes.txt']);
});
