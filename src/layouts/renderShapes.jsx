import {FONTS} from '../assets/fonts';
import {ASCENT_EM} from './typography';

const PERCENT_SIGN_RATIO = 0.56;
const JUSTIFY_CONTENT = {left: 'flex-start', center: 'center', right: 'flex-end'};

// The widget library has no absolute position; a margin inside an Overlap has the same effect.
const getPlacement = ({x, y, width}) => ({marginLeft: x, marginTop: y, width});

function renderSvg({Svg}, shape, key) {
  return <Svg key={key} svg={shape.svg} style={{...getPlacement(shape), height: shape.height}} />;
}

function renderText({Text}, shape, key) {
  const {text, maxLines, fontSize, fontFamily, color, textAlign} = shape;
  const style = {...getPlacement(shape), fontSize, fontFamily, color, textAlign};
  return <Text key={key} text={text} maxLines={maxLines} truncate="END" allowFontScaling={false} style={style} />;
}

function renderLevel({Flex, Text}, shape, key) {
  const {level, fontSize, color, textAlign} = shape;
  const style = {fontSize, fontFamily: FONTS.extraBold, color};
  const signFontSize = Math.round(fontSize * PERCENT_SIGN_RATIO);
  // Android aligns the baselines in a row and React Native the tops. This padding makes both give the same result.
  const signStyle = {...style, fontSize: signFontSize, paddingTop: (fontSize - signFontSize) * ASCENT_EM};
  const rowStyle = {...getPlacement(shape), flexDirection: 'row', justifyContent: JUSTIFY_CONTENT[textAlign]};
  return (
    <Flex key={key} style={rowStyle}>
      <Text text={String(level ?? '—')} maxLines={1} allowFontScaling={false} style={style} />
      {level !== null && <Text text="%" maxLines={1} allowFontScaling={false} style={signStyle} />}
    </Flex>
  );
}

const RENDERERS = {svg: renderSvg, text: renderText, level: renderLevel};

/** Returns the children of an Overlap, back to front. */
export const renderShapes = (primitives, shapes) =>
  shapes.map((shape, index) => RENDERERS[shape.type](primitives, shape, index));
