import {FONTS} from '../assets/fonts';

// The props and styles that the widget library and React Native draw alike. The library silently drops an unknown
// style, reads '50%' as match_parent, and turns a named or rgb() color into white.

const isLength = value => Number.isFinite(value) && value >= 0;
const isPositive = value => Number.isFinite(value) && value > 0;
const isString = value => typeof value === 'string';
const isColor = value => /^#([0-9A-F]{6}|[0-9A-F]{8})$/i.test(value);
const createEnumRule = values => value => values.includes(value);

const ACTION_PROPS = {
  accessibilityLabel: isString,
  clickAction: createEnumRule(['OPEN_APP', 'OPEN_URI']),
  clickActionData: value => isString(value?.uri),
};
const BOX_STYLES = {width: isPositive, height: isPositive, marginLeft: isLength, marginTop: isLength};
const SURFACE_STYLES = {...BOX_STYLES, backgroundColor: isColor, borderRadius: isLength};

const RULES = {
  Flex: {
    props: ACTION_PROPS,
    styles: {
      ...SURFACE_STYLES,
      flexDirection: createEnumRule(['row', 'column']),
      justifyContent: createEnumRule(['flex-start', 'center', 'flex-end']),
    },
    requiredNames: [],
  },
  Overlap: {
    props: ACTION_PROPS,
    styles: {...SURFACE_STYLES, overflow: createEnumRule(['hidden'])},
    requiredNames: ['width', 'height'],
  },
  Text: {
    props: {
      text: isString,
      maxLines: value => Number.isInteger(value) && value > 0,
      truncate: createEnumRule(['END']),
      // Scaled text would not fit the boxes, which are computed in dp.
      allowFontScaling: createEnumRule([false]),
    },
    styles: {
      width: isPositive,
      marginLeft: isLength,
      marginTop: isLength,
      paddingTop: isLength,
      color: isColor,
      fontSize: isPositive,
      fontFamily: createEnumRule(Object.values(FONTS)),
      textAlign: createEnumRule(['left', 'center', 'right']),
    },
    requiredNames: ['text', 'allowFontScaling', 'color', 'fontSize', 'fontFamily'],
  },
  Svg: {
    props: {
      // AndroidSVG needs an explicit size, and has no filters and none of the app's fonts.
      svg: value =>
        /^<svg [^>]*width="\d+" height="\d+" viewBox="/.test(value) && !/<(filter|text)|NaN|undefined/.test(value),
    },
    styles: BOX_STYLES,
    requiredNames: ['svg', 'width', 'height'],
  },
  Image: {
    props: {image: isString, imageWidth: isPositive, imageHeight: isPositive, resizeMode: createEnumRule(['cover'])},
    styles: BOX_STYLES,
    requiredNames: ['image', 'imageWidth', 'imageHeight', 'resizeMode', 'width', 'height'],
  },
};

function assertValues(primitiveName, kind, values, rules) {
  for (const [name, value] of Object.entries(values)) {
    if (!rules[name]?.(value)) {
      throw new Error(`${primitiveName} does not support the ${kind} ${name}: ${JSON.stringify(value)}`);
    }
  }
}

/** Throws unless a widget on Android would look like the preview of these props. */
export function assertPrimitiveProps(primitiveName, {style = {}, children, ...props}) {
  const rules = RULES[primitiveName];
  assertValues(primitiveName, 'prop', props, rules.props);
  assertValues(primitiveName, 'style', style, rules.styles);
  const missingName = rules.requiredNames.find(name => !(name in props || name in style));
  if (missingName) {
    throw new Error(`${primitiveName} requires ${missingName}`);
  }
  // The library flattens one level of arrays, and fails on a string or a fragment.
  const isContainer = primitiveName === 'Flex' || primitiveName === 'Overlap';
  const isValidChild = child => isContainer && typeof child?.type === 'function';
  if (![children].flat().filter(Boolean).flat().every(isValidChild)) {
    throw new Error(`${primitiveName} has a child that the widget library cannot build`);
  }
}
