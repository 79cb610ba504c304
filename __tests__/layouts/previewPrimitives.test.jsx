import {render, screen} from '@testing-library/react-native';
import {FONTS} from '../../src/assets/fonts';
import {PREVIEW_PRIMITIVES} from '../../src/layouts/previewPrimitives';

const {Flex, Overlap, Text, Svg, Image} = PREVIEW_PRIMITIVES;
const BOX = {width: 40, height: 40};
const TEXT_STYLE = {color: '#000000', fontSize: 12, fontFamily: FONTS.regular};

const createFlex = style => <Flex style={style} />;
const createText = (props, style) => (
  <Text text="80" allowFontScaling={false} {...props} style={{...TEXT_STYLE, ...style}} />
);
const createSvg = svg => <Svg svg={svg} style={BOX} />;

test('draws supported elements under one accessibility label', () => {
  render(
    <Overlap accessibilityLabel="Left 80%" style={BOX}>
      {createText()}
    </Overlap>,
  );

  expect(screen.getByLabelText('Left 80%')).toHaveTextContent('80');
});

test.each([
  ['gap', createFlex({gap: 4}), 'style gap'],
  ['position', createFlex({position: 'absolute'}), 'style position'],
  ['opacity', createFlex({opacity: 0.5}), 'style opacity'],
  ['a fractional flex', createFlex({flex: 0.5}), 'style flex'],
  ['a percentage', createFlex({width: '50%'}), 'style width'],
  ['a size that is not a number', createFlex({height: NaN}), 'style height'],
  ['a negative margin', createFlex({marginTop: -2}), 'style marginTop'],
  ['a named color', createFlex({backgroundColor: 'red'}), 'style backgroundColor'],
  ['a style array', createFlex([BOX]), 'style 0'],
  ['a React Native prop', <Flex onLayout={() => {}} />, 'prop onLayout'],
  ['a font that is not bundled', createText({}, {fontFamily: 'Figtree'}), 'style fontFamily'],
  ['a number as text', createText({text: 80}), 'prop text'],
  ['scalable text', <Text text="80" style={TEXT_STYLE} />, 'requires allowFontScaling'],
  ['an Overlap without a size', <Overlap />, 'requires width'],
  ['an SVG without a size', createSvg('<svg viewBox="0 0 1 1"></svg>'), 'prop svg'],
  ['an SVG filter', createSvg('<svg width="1" height="1" viewBox="0 0 1 1"><filter/></svg>'), 'prop svg'],
  ['an image without its size', <Image image="file:///a.jpg" style={BOX} />, 'requires imageWidth'],
  ['a string child', <Flex>80</Flex>, 'cannot build'],
  ['a fragment child', <Flex children={<>{createText()}</>} />, 'cannot build'],
  ['a null in a nested array', <Flex children={[[null]]} />, 'cannot build'],
])('rejects %s', (description, element, expectedMessage) => {
  expect(() => render(element)).toThrow(expectedMessage);
});
