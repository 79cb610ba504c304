import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {useSvgId} from '../hooks/useSvgId';

/** Draws decorative SVG markup. Its ids are prefixed so that two instances never share a gradient definition. */
const SvgMarkup = ({xml, width, height = width, style}) => {
  const idPrefix = useSvgId();
  return (
    <View aria-hidden style={style}>
      <SvgXml xml={xml.replace(/ id="|url\(#/g, match => match + idPrefix)} width={width} height={height} />
    </View>
  );
};

export default SvgMarkup;
