import {readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

/** Returns `{relativePath, text}` for each file below `directory` whose name matches `pattern`. */
export function readSourceFiles(directory, pattern) {
  const absoluteDirectory = path.join(ROOT_DIRECTORY, directory);
  return readdirSync(absoluteDirectory, {recursive: true})
    .filter(relativePath => pattern.test(relativePath))
    .map(relativePath => ({
      relativePath: relativePath.split(path.sep).join('/'),
      text: readFileSync(path.join(absoluteDirectory, relativePath), 'utf8'),
    }));
}

export const readSourceFile = relativePath => readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');

/** Returns the first capture group of each match. */
export const findCaptures = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

export const KOTLIN_FILES = readSourceFiles('android/app/src/main/java', /\.kt$/);

const parseMethods = text =>
  [...text.matchAll(/@ReactMethod\s+fun (\w+)\(([^)]*)\)\s*(\S)/g)].map(([, name, parameters, nextCharacter]) => ({
    name,
    parameterTypes: findCaptures(parameters, /: ([\w?]+)/g),
    hasBlockBody: nextCharacter === '{',
  }));

/** `[{name, className, methods: [{name, parameterTypes, hasBlockBody}]}]` */
export const KOTLIN_MODULES = KOTLIN_FILES.filter(({text}) => text.includes('@ReactMethod')).map(({text}) => ({
  name: text.match(/const val NAME = "(\w+)"/)[1],
  className: text.match(/^class (\w+)/m)[1],
  methods: parseMethods(text),
}));

// An emitEvent call ends on its first line, or at the first line that holds only a closing parenthesis.
const EMIT_CALL_PATTERN = /context\.emitEvent\((\n[\s\S]*?\n\s*\)$|.*)/gm;

/** The payload's field names by event name. */
export const KOTLIN_EVENTS = Object.fromEntries(
  KOTLIN_FILES.flatMap(({text}) => findCaptures(text, EMIT_CALL_PATTERN)).map(callArguments => [
    callArguments.match(/"(\w+)"/)[1],
    findCaptures(callArguments, /"(\w+)" to /g),
  ]),
);
