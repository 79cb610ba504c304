import {existsSync} from 'node:fs';
import path from 'node:path';
import {WIDGET_NAMES} from '../../src/nativeWrapper/widgetProviders';
import {createDeviceUrl} from '../../src/rules/links';
import {
  KOTLIN_FILES,
  ROOT_DIRECTORY,
  findCaptures,
  readSourceFile,
  readSourceFiles,
} from '../support/native/androidSources';

const PACKAGE_NAME = 'app.earmark';
const MANIFEST = readSourceFile('android/app/src/main/AndroidManifest.xml');
const WIDGET_FILES = readSourceFiles('android/app/src/main/res/xml', /^widget_.*\.xml$/);

const getPackageName = text => text.match(/^package (\S+)/m)[1];
const listDeclarations = pattern =>
  KOTLIN_FILES.flatMap(({text}) => findCaptures(text, pattern).map(name => `${getPackageName(text)}.${name}`));

const CLASS_NAMES = listDeclarations(/^(?:internal )?class (\w+)/gm);
const FUNCTION_NAMES = listDeclarations(/^internal fun (?:\w+\.)?(\w+)/gm);
const COMPONENT_NAMES = findCaptures(
  MANIFEST,
  /<(?:application|activity|service|receiver)\s+android:name="(.+?)"/g,
).map(name => (name.startsWith('.') ? PACKAGE_NAME + name : name));

describe('classes', () => {
  test.each(COMPONENT_NAMES.filter(name => name !== 'app.notifee.core.ForegroundService'))('%s exists', name => {
    expect(CLASS_NAMES).toContain(name);
  });

  test('the manifest declares each widget provider that JavaScript names', () => {
    const providerNames = Object.values(WIDGET_NAMES).map(name => `${PACKAGE_NAME}.widgets.${name}`);
    expect(COMPONENT_NAMES).toEqual(expect.arrayContaining(providerNames));
  });

  test.each(WIDGET_FILES)('$relativePath is configured by a declared Activity', ({text}) => {
    expect(COMPONENT_NAMES).toContain(text.match(/android:configure="(.+?)"/)[1]);
  });

  test.each(KOTLIN_FILES)('$relativePath is in the directory of its package', ({relativePath, text}) => {
    expect(path.posix.dirname(relativePath).replaceAll('/', '.')).toBe(getPackageName(text));
  });

  test("each Kotlin import from the app's own packages exists", () => {
    const imports = KOTLIN_FILES.flatMap(({text}) => findCaptures(text, /^import (app\.earmark\.\S+)/gm));
    expect([...CLASS_NAMES, ...FUNCTION_NAMES]).toEqual(expect.arrayContaining(imports));
  });

  test.each([
    // Gradle generates the two excluded classes.
    [
      /^import (com\.facebook\.react\.(?:[a-z]+\.)*(?!PackageList|ReactNativeApplicationEntryPoint)[A-Z]\w*)/gm,
      'react-native/ReactAndroid',
    ],
    [/^import (com\.reactnativeandroidwidget\.\S+)/gm, 'react-native-android-widget/android'],
    [/^import (com\.swmansion\.rnscreens\.\S+)/gm, 'react-native-screens/android'],
  ])('each Kotlin import that matches %s exists in %s', (pattern, libraryDirectory) => {
    const sourceDirectory = path.join(ROOT_DIRECTORY, 'node_modules', libraryDirectory, 'src/main/java');
    const hasSource = name =>
      ['.kt', '.java'].some(extension => existsSync(path.join(sourceDirectory, ...name.split('.')) + extension));
    const imports = KOTLIN_FILES.flatMap(({text}) => findCaptures(text, pattern));
    expect(imports).not.toHaveLength(0);
    expect(imports.filter(name => !hasSource(name))).toEqual([]);
  });
});

describe('declarations', () => {
  const listRemovedPermissions = manifest => findCaptures(manifest, /permission\.(\w+)" tools:node="remove"/g);

  test('each permission that the wrapper requests is declared', () => {
    const wrapperSource = readSourceFile('src/nativeWrapper/permissions.js');
    const requested = [...findCaptures(wrapperSource, /\b((?:ACCESS|BLUETOOTH)_\w+)/g), 'POST_NOTIFICATIONS'];
    expect(findCaptures(MANIFEST, /android\.permission\.(\w+)/g)).toEqual(expect.arrayContaining(requested));
  });

  test('the release build has no INTERNET permission', () => {
    expect(listRemovedPermissions(readSourceFile('android/app/src/release/AndroidManifest.xml'))).toEqual(['INTERNET']);
  });

  test('the storage permissions are removed', () => {
    const storagePermissions = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'];
    expect(listRemovedPermissions(MANIFEST)).toEqual(expect.arrayContaining(storagePermissions));
  });

  test('backup is off', () => {
    expect(MANIFEST).toContain('android:allowBackup="false"');
  });

  test("the intent filter has the scheme of the app's URLs", () => {
    expect(findCaptures(MANIFEST, /android:scheme="(\w+)"/g)).toEqual([createDeviceUrl('device', '1').split(':')[0]]);
  });
});
