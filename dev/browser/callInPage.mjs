import {fileURLToPath} from 'node:url';

const callExport = async ([modulePath, name, args]) => (await import(modulePath))[name](...args);

const toArguments = (moduleUrl, name, args) => [
  `/@fs/${fileURLToPath(moduleUrl).replaceAll('\\', '/').replace(/^\//, '')}`,
  name,
  args,
];

/** Calls the export `name` of the module at the file URL `moduleUrl` in a page or frame that Vite serves. */
export const callInPage = (frame, moduleUrl, name, ...args) =>
  frame.evaluate(callExport, toArguments(moduleUrl, name, args));

/** The same, for an export that returns an element. Resolves to its handle. */
export const findInPage = (frame, moduleUrl, name, ...args) =>
  frame.evaluateHandle(callExport, toArguments(moduleUrl, name, args));
