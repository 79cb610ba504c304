import {Children} from 'react';
import {Image as NativeImage, Text as NativeText, StyleSheet, View} from 'react-native';
import SvgMarkup from '../views/components/SvgMarkup';
import {assertPrimitiveProps} from './primitiveRules';
import {LINE_HEIGHT_EM} from './typography';

const getAccessibilityProps = ({accessibilityLabel}) =>
  accessibilityLabel ? {accessible: true, accessibilityRole: 'image', accessibilityLabel} : {};

const Flex = props => {
  assertPrimitiveProps('Flex', props);
  return (
    <View {...getAccessibilityProps(props)} style={[styles.flex, props.style]}>
      {props.children}
    </View>
  );
};

const Overlap = props => {
  assertPrimitiveProps('Overlap', props);
  return (
    <View {...getAccessibilityProps(props)} style={props.style}>
      {Children.map(props.children, child => child && <View style={styles.layer}>{child}</View>)}
    </View>
  );
};

const Text = props => {
  assertPrimitiveProps('Text', props);
  const {text, maxLines, style} = props;
  return (
    <NativeText
      allowFontScaling={false}
      numberOfLines={maxLines}
      style={[styles.text, {lineHeight: style.fontSize * LINE_HEIGHT_EM}, style]}
    >
      {text}
    </NativeText>
  );
};

const Svg = props => {
  assertPrimitiveProps('Svg', props);
  const {svg, style} = props;
  return <SvgMarkup xml={svg} width={style.width} height={style.height} style={style} />;
};

/** Like the library, stretches the file to imageWidth x imageHeight and then scales that to cover the box. */
const Image = props => {
  assertPrimitiveProps('Image', props);
  const {image, imageWidth, imageHeight, style} = props;
  const scale = Math.max(style.width / imageWidth, style.height / imageHeight);
  const size = {width: imageWidth * scale, height: imageHeight * scale};
  return (
    <View style={[styles.imageBox, style]}>
      <NativeImage source={{uri: image}} resizeMode="stretch" style={size} />
    </View>
  );
};

/** React Native counterparts of the widget library's primitives. They draw a layout but perform no clickAction. */
export const PREVIEW_PRIMITIVES = {Flex, Overlap, Text, Svg, Image};

const styles = StyleSheet.create({
  flex: {alignItems: 'flex-start'},
  layer: {position: 'absolute', top: 0, left: 0},
  text: {includeFontPadding: false},
  imageBox: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
});
