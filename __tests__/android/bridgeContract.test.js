import {name as appName} from '../../app.json';
import {
  KOTLIN_EVENTS,
  KOTLIN_FILES,
  KOTLIN_MODULES,
  findCaptures,
  readSourceFile,
  readSourceFiles,
} from '../support/native/androidSources';

const WRAPPER_SOURCE = readSourceFiles('src/nativeWrapper', /\.jsx?$/)
  .map(({text}) => text)
  .join('\n');

const getKotlinText = className =>
  KOTLIN_FILES.find(({relativePath}) => relativePath.endsWith(`/${className}.kt`)).text;
const sortUnique = values => [...new Set(values)].sort();

test('the wrappers call exactly the methods that Kotlin exports', () => {
  const exportedMethods = KOTLIN_MODULES.flatMap(module => module.methods.map(({name}) => `${module.name}.${name}`));
  expect(sortUnique(findCaptures(WRAPPER_SOURCE, /\b(Earmark[A-Z]\w*\.\w+)/g))).toEqual(exportedMethods.sort());
});

test('the wrappers listen for exactly the events that Kotlin emits', () => {
  const eventNames = findCaptures(WRAPPER_SOURCE, /addNativeListener\(\s*'(\w+)'/g);
  expect(sortUnique(eventNames)).toEqual(Object.keys(KOTLIN_EVENTS).sort());
});

describe.each(KOTLIN_MODULES)('$className', ({className, methods}) => {
  test('is registered in the package', () => {
    expect(getKotlinText('EarmarkPackage')).toContain(`${className}.NAME to ::${className}`);
  });

  // One violation makes React Native reject the whole module on its first access.
  test('follows the rules of the module interop layer', () => {
    expect(methods.map(({name}) => name).sort()).toEqual(sortUnique(methods.map(({name}) => name)));
    for (const {hasBlockBody, parameterTypes} of methods) {
      expect(hasBlockBody).toBe(true);
      expect(parameterTypes.join()).toMatch(/^((Boolean|Int|Double|String|ReadableMap|ReadableArray),)*Promise$/);
    }
  });
});

test('MainActivity shows the component that index.js registers', () => {
  expect(getKotlinText('MainActivity')).toContain(`getMainComponentName(): String = "${appName}"`);
});

test('SystemEventService starts the headless task that index.js registers', () => {
  expect(findCaptures(getKotlinText('SystemEventService'), /TASK_KEY = "(\w+)"/g)).toEqual(
    findCaptures(readSourceFile('index.js'), /registerHeadlessTask\('(\w+)'/g),
  );
});
