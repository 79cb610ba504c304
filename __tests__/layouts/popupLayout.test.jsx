import {render, screen} from '@testing-library/react-native';
import {THEME_KEYS} from '../../dev/contactSheet/layoutCases';
import {SAMPLE_SUMMARIES} from '../../dev/contactSheet/sampleSummaries';
import {ICON_PATHS} from '../../src/assets/icons';
import {POPUP_PHOTO_SIZE, POPUP_THEMES} from '../../src/assets/popupThemes';
import {createPopupLayout} from '../../src/layouts/popupLayout';
import PopupPreview from '../../src/layouts/PopupPreview';
import {PREVIEW_PRIMITIVES} from '../../src/layouts/previewPrimitives';
import {buildPopupTree, createPopupModel, listNodes, listSvgs, listTexts} from './layoutTree';

const PHOTO = {theme: 'photo', photoPath: 'file:///photos/1.jpg'};
const COLORS = [...THEME_KEYS.map(theme => ({theme})), PHOTO];

const countIcons = (tree, iconName) => listSvgs(tree).filter(svg => svg.includes(ICON_PATHS[iconName])).length;

describe.each(['full', 'mini'])('%s popup', style => {
  const buildTree = overrides => buildPopupTree(createPopupModel({style, ...overrides}));

  describe.each(COLORS)('in $theme', colors => {
    test('the widget library and the preview draw the same text in every state', () => {
      for (const device of Object.values(SAMPLE_SUMMARIES)) {
        const model = createPopupModel({style, device, ...colors});
        const {unmount} = render(<PopupPreview model={model} width={390} />);

        const texts = listTexts(buildPopupTree(model));

        expect(screen.getAllByText(/./).map(({props}) => props.children)).toEqual(texts);
        expect(texts).toEqual(expect.arrayContaining(device.components.map(({level}) => String(level ?? '—'))));
        unmount();
      }
    });

    test('marks each low level with an icon', () => {
      expect(countIcons(buildTree({...colors, device: SAMPLE_SUMMARIES.low}), 'exclamation-thick')).toBe(3);
    });
  });

  test.each(THEME_KEYS)('draws the gradient of %s', theme => {
    const [background] = listSvgs(buildTree({theme}));

    expect(background).toMatch(new RegExp(POPUP_THEMES[theme].gradient.join('.*')));
  });

  test('draws a bolt only on the charging component', () => {
    expect(countIcons(buildTree(), 'lightning-bolt')).toBe(1);
  });

  test('draws no bolt or low mark on a stale component', () => {
    const components = SAMPLE_SUMMARIES.low.components.map(component => ({...component, isStale: true}));
    const tree = buildTree({device: {...SAMPLE_SUMMARIES.stale, components}});

    expect([countIcons(tree, 'lightning-bolt'), countIcons(tree, 'exclamation-thick')]).toEqual([0, 0]);
  });

  test('keeps a name with markup out of the SVG strings', () => {
    const device = SAMPLE_SUMMARIES.markupName;
    const tree = buildTree({device});

    expect(listTexts(tree)).toContain(device.name);
    expect(listSvgs(tree).join('')).not.toContain('<b>');
  });

  test('has the same size in every state', () => {
    const sizes = Object.values(SAMPLE_SUMMARIES).map(device => {
      const {width, height} = createPopupLayout(PREVIEW_PRIMITIVES, createPopupModel({style, device}), 390);
      return `${width}x${height}`;
    });

    expect(new Set(sizes).size).toBe(1);
  });

  test.each([320, 411.4, 900])('covers the card with the undistorted photo on a screen of %d dp', screenWidth => {
    const tree = buildPopupTree(createPopupModel({style, ...PHOTO}), screenWidth);
    const {props} = listNodes(tree).find(({type}) => type === 'ImageWidget');

    expect(props.imageWidth / props.imageHeight).toBeCloseTo(POPUP_PHOTO_SIZE.width / POPUP_PHOTO_SIZE.height);
    expect(props).toMatchObject({resizeMode: 'cover', width: tree.props.width, height: tree.props.height});
  });

  test('uses Classic when the photo theme has no file', () => {
    expect(buildTree({theme: 'photo', photoPath: null})).toEqual(buildTree({theme: 'classic'}));
  });
});

test.each([
  [320, 288],
  [411.4, 379],
  [900, 400],
])('a screen of %d dp gets a card of %d dp', (screenWidth, expectedWidth) => {
  expect(createPopupLayout(PREVIEW_PRIMITIVES, createPopupModel(), screenWidth).width).toBe(expectedWidth);
});

test.each([
  ['typical', 'About 4 h 10 min left'],
  ['typical', 'Case · charging'],
  ['low', 'Left · low'],
  ['unknown', 'Case was 100%'],
  ['stale', 'Stale · 28 May 10:48 AM'],
  ['noReading', 'No reading yet'],
  ['singleLow', 'Updated 09:41'],
])('the full popup of the %s state says "%s"', (stateName, expectedText) => {
  expect(listTexts(buildPopupTree(createPopupModel({device: SAMPLE_SUMMARIES[stateName]})))).toContain(expectedText);
});
