import {APPEARANCE_THEMES, POPUP_THEMES} from '../assets/popupThemes';
import {createBarShapes} from './barShapes';
import {createBackgroundShape} from './cardBackground';
import {createCaseShapes} from './caseShapes';
import {createGauges} from './gauge';
import {renderShapes} from './renderShapes';
import {createRingShapes} from './ringShapes';
import {insetBox} from './shapes';
import {clampValue} from './typography';
import {createWidgetFrame} from './widgetFrame';
import {WIDGET_MESSAGES, createMessageShapes} from './widgetMessage';

const CORNER_RADIUS = 22;
const MAX_RING_DIAMETER = 168;

/** Typical bounds in dp on a phone's launcher, by widget size. */
export const DEFAULT_WIDGET_BOUNDS = {
  s: {width: 156, height: 168},
  m: {width: 328, height: 168},
  l: {width: 328, height: 264},
};

// A small widget labels its rings only where that costs no ring size.
const CONTENT_BY_SIZE = {
  s: {minCaptionedDiameter: Infinity, hasEstimate: false},
  m: {minCaptionedDiameter: 36, hasEstimate: false},
  l: {minCaptionedDiameter: 36, hasEstimate: true},
};

const BODY_BY_LAYOUT = {rings: createRingShapes, bars: createBarShapes, case: createCaseShapes};

/** The launcher reports 0 until it has measured the widget. */
export const resolveWidgetBounds = (size, {width, height}) =>
  width > 0 && height > 0 ? {width, height} : DEFAULT_WIDGET_BOUNDS[size];

function createDeviceContent(box, {device, size, layout}, theme) {
  const {minCaptionedDiameter, hasEstimate} = CONTENT_BY_SIZE[size];
  const frame = createWidgetFrame(box, device, theme, hasEstimate);
  const ringOptions = {maxDiameter: MAX_RING_DIAMETER, minCaptionedDiameter};
  const body = BODY_BY_LAYOUT[layout](frame.bodyBox, createGauges(device, theme), theme, ringOptions);
  return {
    shapes: [...frame.shapes, ...body],
    rootProps: {clickAction: 'OPEN_URI', clickActionData: {uri: device.url}, accessibilityLabel: device.description},
  };
}

function createMessageContent(box, {status}, theme) {
  const message = WIDGET_MESSAGES[status];
  return {
    shapes: createMessageShapes(box, message, theme),
    rootProps: {clickAction: 'OPEN_APP', accessibilityLabel: `${message.title}. ${message.hint}.`},
  };
}

/** Returns the element of a WidgetModel. `model.size` selects the content, which is then fitted to `bounds` (dp). */
export function createWidgetLayout(primitives, model, bounds) {
  const {Overlap} = primitives;
  const {width, height} = resolveWidgetBounds(model.size, bounds);
  const theme = model.appearance === 'theme' ? POPUP_THEMES[model.theme] : APPEARANCE_THEMES[model.appearance];
  const padding = Math.round(clampValue(Math.min(width, height) * 0.085, 10, 18));
  const createContent = model.status === 'ready' ? createDeviceContent : createMessageContent;
  const {shapes, rootProps} = createContent(insetBox({x: 0, y: 0, width, height}, padding), model, theme);
  const background = createBackgroundShape(theme, {width, height, radius: CORNER_RADIUS});
  return (
    <Overlap {...rootProps} style={{width, height, borderRadius: CORNER_RADIUS}}>
      {renderShapes(primitives, [background, ...shapes])}
    </Overlap>
  );
}
