import {render, screen} from '@testing-library/react-native';
import fc from 'fast-check';
import {WIDGET_COLORS, WIDGET_LAYOUTS, WIDGET_SIZES, WIDGET_STATES} from '../../dev/contactSheet/layoutCases';
import {SAMPLE_SUMMARIES} from '../../dev/contactSheet/sampleSummaries';
import {ICON_PATHS} from '../../src/assets/icons';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../src/assets/palette';
import {POPUP_THEMES} from '../../src/assets/popupThemes';
import {getLineHeight} from '../../src/layouts/typography';
import WidgetPreview from '../../src/layouts/WidgetPreview';
import {buildHomeWidgetTree, createWidgetModel, listSvgs, listTexts} from './layoutTree';

const buildTree = (overrides, bounds) => buildHomeWidgetTree(createWidgetModel(overrides), bounds);

describe.each(WIDGET_LAYOUTS)('%s layout', layout => {
  describe.each(WIDGET_SIZES)('at size %s', size => {
    test.each(['light', 'dark', 'theme'])('the library and the preview draw every state alike in %s', appearance => {
      for (const state of Object.values(WIDGET_STATES)) {
        const model = createWidgetModel({layout, size, appearance, theme: 'aurora', ...state});
        const {unmount} = render(<WidgetPreview model={model} width={0} height={0} />);

        const texts = listTexts(buildHomeWidgetTree(model));

        expect(screen.getAllByText(/./).map(({props}) => props.children)).toEqual(texts);
        const levels = state.device?.components.map(({level}) => String(level ?? '—')) ?? [];
        expect(texts).toEqual(expect.arrayContaining(levels));
        unmount();
      }
    });

    test('marks each low level with an icon in every appearance and theme', () => {
      const iconCounts = WIDGET_COLORS.map(colors => {
        const svgs = listSvgs(buildTree({layout, size, ...colors, device: SAMPLE_SUMMARIES.low}));
        return svgs.filter(svg => svg.includes(ICON_PATHS['exclamation-thick'])).length;
      });

      expect(iconCounts).toEqual(WIDGET_COLORS.map(() => 3));
    });

    test('shows the name as text and the time of the reading', () => {
      const device = SAMPLE_SUMMARIES.markupName;
      const tree = buildTree({layout, size, device});

      expect(listTexts(tree)).toEqual(expect.arrayContaining([device.name, '09:41']));
      expect(listSvgs(tree).join('')).not.toContain('<b>');
    });
  });

  test('only the large widget shows the estimate', () => {
    const {estimateText} = SAMPLE_SUMMARIES.typical;

    expect(WIDGET_SIZES.filter(size => listTexts(buildTree({layout, size})).includes(estimateText))).toEqual(['l']);
  });

  test('the large widget labels every component', () => {
    const texts = listTexts(buildTree({layout, size: 'l'}));

    expect(texts).toEqual(expect.arrayContaining(['Left', 'Right', expect.stringMatching(/^Case/)]));
  });

  test('every element lies inside any bounds from 100 x 100 dp', () => {
    const side = fc.integer({min: 100, max: 700});
    const overrides = fc.tuple(fc.constantFrom(...WIDGET_SIZES), fc.constantFrom(...Object.values(WIDGET_STATES)));

    fc.assert(
      fc.property(side, side, overrides, (width, height, [size, state]) => {
        const isOutside = ({props}) =>
          !(props.margin.left >= 0 && props.margin.top >= 0 && props.width > 0) ||
          props.margin.left + props.width > width ||
          props.margin.top + (props.height ?? getLineHeight(props.fontSize ?? 0)) > height;

        expect(buildTree({layout, size, ...state}, {width, height}).children.filter(isOutside)).toEqual([]);
      }),
      {numRuns: 500},
    );
  });
});

test.each([
  ['light', LIGHT_PALETTE.surface],
  ['dark', DARK_PALETTE.surface],
  ['theme', POPUP_THEMES.ocean.gradient[0]],
])('the %s appearance has the background %s', (appearance, expectedColor) => {
  expect(listSvgs(buildTree({appearance, theme: 'ocean'}))[0]).toContain(`stop-color="${expectedColor}"`);
});

test('a tap opens the device, and TalkBack reads its description', () => {
  const {url, description} = SAMPLE_SUMMARIES.typical;

  expect(buildTree().props).toMatchObject({
    clickAction: 'OPEN_URI',
    clickActionData: {uri: url},
    accessibilityLabel: description,
  });
});

test.each([
  ['deviceRemoved', 'Device removed'],
  ['noDevice', 'No earbuds yet'],
])('the %s state says "%s" and opens the app', (status, expectedText) => {
  const tree = buildTree({status, device: null});

  expect(listTexts(tree)).toContain(expectedText);
  expect(tree.props).toMatchObject({
    clickAction: 'OPEN_APP',
    accessibilityLabel: expect.stringContaining(expectedText),
  });
});

test.each(WIDGET_SIZES)('size %s uses typical bounds until the launcher reports them', size => {
  expect(buildTree({size}, {width: 0, height: 0})).toEqual(buildTree({size}));
});
