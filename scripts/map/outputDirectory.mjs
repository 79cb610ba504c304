import {createHash} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

const HASH_FILE_NAME = 'input-hash.txt';

function listFiles(inputPath) {
  if (!fs.statSync(inputPath).isDirectory()) {
    return [inputPath];
  }
  return fs
    .readdirSync(inputPath)
    .sort()
    .flatMap(name => listFiles(path.join(inputPath, name)));
}

export function hashInputs(inputPaths) {
  const hash = createHash('sha256');
  inputPaths.flatMap(listFiles).forEach(filePath => hash.update(fs.readFileSync(filePath)));
  return hash.digest('hex');
}

function ignoreErrorCodes(errorCodes, operation) {
  try {
    return operation();
  } catch (error) {
    if (!errorCodes.includes(error.code)) {
      throw error;
    }
    return null;
  }
}

export function isOutputCurrent(outputDirectory, inputHash) {
  const hashPath = path.join(outputDirectory, HASH_FILE_NAME);
  return ignoreErrorCodes(['ENOENT'], () => fs.readFileSync(hashPath, 'utf8')) === inputHash;
}

function assertReplaceable(outputDirectory) {
  const names = ignoreErrorCodes(['ENOENT'], () => fs.readdirSync(outputDirectory)) ?? [];
  if (names.length > 0 && !names.includes(HASH_FILE_NAME)) {
    throw new Error(`Output directory ${outputDirectory} is not empty and is not a map build; refusing to replace it.`);
  }
}

/**
 * Has `writeFiles(directory)` fill a private directory and then renames it to outputDirectory, so that neither a
 * concurrent build nor an interrupted one leaves partial output.
 */
export async function replaceOutput(outputDirectory, inputHash, writeFiles) {
  assertReplaceable(outputDirectory);
  const parentDirectory = path.dirname(outputDirectory);
  fs.mkdirSync(parentDirectory, {recursive: true});
  const temporaryDirectory = fs.mkdtempSync(path.join(parentDirectory, '.map-'));
  try {
    const stagingDirectory = path.join(temporaryDirectory, 'staging');
    fs.mkdirSync(stagingDirectory);
    await writeFiles(stagingDirectory);
    fs.writeFileSync(path.join(stagingDirectory, HASH_FILE_NAME), inputHash);
    if (!isOutputCurrent(outputDirectory, inputHash)) {
      ignoreErrorCodes(['ENOENT'], () => fs.renameSync(outputDirectory, path.join(temporaryDirectory, 'previous')));
      // These codes mean that a concurrent build has just published its output.
      ignoreErrorCodes(['ENOTEMPTY', 'EEXIST'], () => fs.renameSync(stagingDirectory, outputDirectory));
    }
  } finally {
    fs.rmSync(temporaryDirectory, {recursive: true});
  }
}
