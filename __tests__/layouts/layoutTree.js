import {buildWidgetTree} from 'react-native-android-widget/src/api/build-widget-tree';
import {SAMPLE_SUMMARIES} from '../../dev/contactSheet/sampleSummaries';
import {createPopupLayout} from '../../src/layouts/popupLayout';
import {createWidgetLayout, DEFAULT_WIDGET_BOUNDS} from '../../src/layouts/widgetLayout';
import {WIDGET_PRIMITIVES} from '../../src/nativeWrapper/widgetPrimitives';

export const createPopupModel = overrides => ({
  device: SAMPLE_SUMMARIES.typical,
  style: 'full',
  theme: 'classic',
  photoPath: null,
  ...overrides,
});

export const createWidgetModel = overrides => ({
  widgetId: 1,
  size: 'm',
  appearance: 'light',
  layout: 'rings',
  theme: 'classic',
  status: 'ready',
  device: SAMPLE_SUMMARIES.typical,
  ...overrides,
});

/** The trees that the widget library hands to its Java code. */
export const buildPopupTree = (model, screenWidth = 390) =>
  buildWidgetTree(createPopupLayout(WIDGET_PRIMITIVES, model, screenWidth).element);

export const buildHomeWidgetTree = (model, bounds = DEFAULT_WIDGET_BOUNDS[model.size]) =>
  buildWidgetTree(createWidgetLayout(WIDGET_PRIMITIVES, model, bounds));

export const listNodes = tree => [tree, ...tree.children.flatMap(listNodes)];

export const listTexts = tree => listNodes(tree).flatMap(({props}) => props.text ?? []);

export const listSvgs = tree => listNodes(tree).flatMap(({props}) => props.svgString ?? []);
