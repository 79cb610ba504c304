import {POPUP_THEMES} from '../../src/assets/popupThemes';
import {DEFAULT_WIDGET_BOUNDS} from '../../src/layouts/widgetLayout';
import {SAMPLE_SUMMARIES} from './sampleSummaries';

export const WIDGET_SIZES = ['s', 'm', 'l'];
export const WIDGET_LAYOUTS = ['rings', 'bars', 'case'];
export const THEME_KEYS = Object.keys(POPUP_THEMES);
export const WIDGET_COLORS = [
  {appearance: 'light', theme: 'classic'},
  {appearance: 'dark', theme: 'classic'},
  ...THEME_KEYS.map(theme => ({appearance: 'theme', theme})),
];

const createBounds = (width, height) => ({width, height});

/** In dp. `smallest` is the provider's minimum; the others are cells of common launcher grids. */
const WIDGET_BOUNDS = {
  s: {
    smallest: createBounds(110, 110),
    typical: DEFAULT_WIDGET_BOUNDS.s,
    tall: createBounds(130, 220),
    landscape: createBounds(269, 110),
    largest: createBounds(220, 250),
  },
  m: {
    smallest: createBounds(250, 110),
    typical: DEFAULT_WIDGET_BOUNDS.m,
    tall: createBounds(276, 220),
    landscape: createBounds(554, 117),
    largest: createBounds(420, 250),
  },
  l: {
    smallest: createBounds(250, 180),
    typical: DEFAULT_WIDGET_BOUNDS.l,
    tall: createBounds(276, 456),
    landscape: createBounds(554, 183),
    largest: createBounds(420, 456),
  },
};

/** The status and device of a WidgetModel, by state name. */
export const WIDGET_STATES = {
  ...Object.fromEntries(Object.entries(SAMPLE_SUMMARIES).map(([name, device]) => [name, {status: 'ready', device}])),
  deviceRemoved: {status: 'deviceRemoved', device: null},
  noDevice: {status: 'noDevice', device: null},
};

const createPhotoUri = content =>
  `data:image/svg+xml;utf8,<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800">${content}</svg>`;

// White is the worst case for the text, and the circles show any distortion.
const PHOTO_URIS = [
  createPhotoUri('<rect width="1200" height="800" fill="#FFFFFF"/>'),
  createPhotoUri(
    '<rect width="1200" height="800" fill="#8EC9F5"/><circle cx="600" cy="400" r="100" fill="#FFD24D"/>' +
      '<circle cx="200" cy="900" r="460" fill="#3FA35B"/><circle cx="1000" cy="960" r="480" fill="#26804A"/>',
  ),
];

const POPUP_COLORS = [
  ...THEME_KEYS.map(theme => ({theme, photoPath: null})),
  ...PHOTO_URIS.map(photoPath => ({theme: 'photo', photoPath})),
];

// Colors do not affect the geometry, so a sheet cycles through them instead of repeating every case.
const getCyclicItem = (items, index) => items[index % items.length];

const createPopupCases = (width, getColors) =>
  ['full', 'mini'].flatMap(style =>
    Object.entries(SAMPLE_SUMMARIES).flatMap(([stateName, device], index) =>
      getColors(stateName, index).map(colors => ({
        title: `${style} ${stateName} ${colors.theme} ${width}`,
        popup: {model: {device, style, ...colors}, width},
      })),
    ),
  );

const createWidgetCases = (size, bounds) =>
  WIDGET_LAYOUTS.flatMap((layout, layoutIndex) =>
    Object.entries(WIDGET_STATES)
      .filter(([, {device}]) => device || layoutIndex === 0)
      .map(([stateName, state], index) => ({
        title: `${size} ${layout} ${stateName} ${bounds.width}x${bounds.height}`,
        widget: {
          model: {widgetId: 1, size, layout, ...getCyclicItem(WIDGET_COLORS, index + layoutIndex), ...state},
          ...bounds,
        },
      })),
  );

/** Lists of `{title, popup}` or `{title, widget}` by sheet name; `popup` and `widget` are the props of the preview. */
export const SHEETS = {
  'popup-themes': createPopupCases(390, stateName => (['typical', 'low'].includes(stateName) ? POPUP_COLORS : [])),
  ...Object.fromEntries(
    [320, 360, 800].map(width => [
      `popup-${width}`,
      createPopupCases(width, (stateName, index) => [getCyclicItem(POPUP_COLORS, index)]),
    ]),
  ),
  ...Object.fromEntries(
    WIDGET_SIZES.flatMap(size =>
      Object.entries(WIDGET_BOUNDS[size]).map(([name, bounds]) => [
        `widget-${size}-${name}`,
        createWidgetCases(size, bounds),
      ]),
    ),
  ),
  // The user can choose any content size for a placed widget.
  'widget-l-in-small-bounds': [WIDGET_BOUNDS.s.smallest, WIDGET_BOUNDS.s.typical].flatMap(bounds =>
    createWidgetCases('l', bounds),
  ),
  'widget-l-in-medium-bounds': createWidgetCases('l', WIDGET_BOUNDS.m.typical),
  'widget-s-in-large-bounds': createWidgetCases('s', WIDGET_BOUNDS.l.typical),
};
