import {createContext, useContext, useSyncExternalStore} from 'react';
import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';
import {createObservable} from '../../fakes/emitter';

// react-native-web has no font scale. Importing this file adds Android's to Text, TextInput and Dimensions.

const DEFAULT_FONT_SIZE = 14;
const SCALED_STYLE_KEYS = ['fontSize', 'lineHeight', 'letterSpacing'];

const fontScale = createObservable(1);

// Nested text inherits these values from its parent, as on Android.
const TextContext = createContext({fontSize: DEFAULT_FONT_SIZE, allowFontScaling: true, maxFontSizeMultiplier: 0});

const getMultiplier = (scale, {allowFontScaling, maxFontSizeMultiplier}) => {
  if (!allowFontScaling) {
    return 1;
  }
  return maxFontSizeMultiplier >= 1 ? Math.min(scale, maxFontSizeMultiplier) : scale;
};

const addFontScaling = component => {
  const useUnscaledElement = component.render;

  component.render = function ScaledText(props, ref) {
    const scale = useSyncExternalStore(fontScale.addListener, fontScale.getValue);
    const inherited = useContext(TextContext);
    const style = StyleSheet.flatten(props.style);
    const attributes = {
      ...Object.fromEntries(SCALED_STYLE_KEYS.map(key => [key, style[key] ?? inherited[key]])),
      allowFontScaling: props.allowFontScaling ?? inherited.allowFontScaling,
      maxFontSizeMultiplier: props.maxFontSizeMultiplier ?? inherited.maxFontSizeMultiplier,
    };
    const multiplier = getMultiplier(scale, attributes);
    const scaledStyle = Object.fromEntries(
      SCALED_STYLE_KEYS.filter(key => typeof attributes[key] === 'number').map(key => [
        key,
        attributes[key] * multiplier,
      ]),
    );
    const element = useUnscaledElement(scale === 1 ? props : {...props, style: [props.style, scaledStyle]}, ref);
    return <TextContext value={attributes}>{element}</TextContext>;
  };
};

addFontScaling(Text);
addFontScaling(TextInput);

// This listener is the first, so every later one reads the changed object.
Dimensions.addEventListener('change', dimensions => {
  dimensions.window.fontScale = fontScale.getValue();
});
// The first read measures the window and resets fontScale, so it must precede any change.
Dimensions.get('window');

export const setFontScale = scale => {
  fontScale.setValue(scale);
  window.visualViewport.dispatchEvent(new Event('resize'));
};
