import {FONTS} from '../../src/assets/fonts';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {findCaptures, readSourceFile, readSourceFiles} from '../support/native/androidSources';

const XML_FILES = readSourceFiles('android/app/src/main', /\.xml$/);

/** Returns 'type/name' for each resource that the file defines for every configuration. */
function listDefinitions({relativePath, text}) {
  if (relativePath.startsWith('res/values/')) {
    return [...text.matchAll(/<(color|string|style) name="(\w+)"/g)].map(([, type, name]) => `${type}/${name}`);
  }
  const match = relativePath.match(/^res\/(drawable|layout|mipmap|xml)[\w-]*\/(\w+)\.xml$/);
  return match ? [`${match[1]}/${match[2]}`] : [];
}

const listReferences = ({text}) => findCaptures(text, /[">]@(\w+\/\w+)/g);

test('the defined resources are exactly the referenced ones', () => {
  const notificationIcons = findCaptures(readSourceFile('src/nativeWrapper/notifeeClient.js'), /smallIcon: '(\w+)'/g);
  const references = [...XML_FILES.flatMap(listReferences), ...notificationIcons.map(name => `drawable/${name}`)];
  expect([...new Set(references)].sort()).toEqual(XML_FILES.flatMap(listDefinitions).sort());
});

test.each([
  ['values', LIGHT_PALETTE],
  ['values-night', DARK_PALETTE],
])('the colors in %s are those of the palette', (directory, palette) => {
  const text = readSourceFile(`android/app/src/main/res/${directory}/colors.xml`);
  const colors = [...text.matchAll(/name="(\w+)">(#\w+)/g)].map(([, name, value]) => [name, value]);
  expect(Object.fromEntries(colors)).toEqual({
    primary: palette.primary,
    background: palette.background,
    surface: palette.surface,
    text: palette.text,
    secondary_text: palette.secondaryText,
    outline: palette.outline,
    level_high: palette.level.high,
  });
});

test('the directory that Gradle copies to assets/fonts has a file for each font family', () => {
  const [fontDirectory] = findCaptures(readSourceFile('android/app/build.gradle'), /from\(.*"(.+)"/g);
  const fileNames = readSourceFiles(fontDirectory, /\.ttf$/).map(({relativePath}) => relativePath);
  expect(fileNames).toEqual(expect.arrayContaining(Object.values(FONTS).map(family => `${family}.ttf`)));
});
