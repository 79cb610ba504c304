import {FlexWidget, ImageWidget, OverlapWidget, SvgWidget, TextWidget} from 'react-native-android-widget';

export const WIDGET_PRIMITIVES = {
  Flex: FlexWidget,
  Overlap: OverlapWidget,
  Text: TextWidget,
  Svg: SvgWidget,
  Image: ImageWidget,
};
