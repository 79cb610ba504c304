import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {CARD_PADDING} from '../../../assets/dimensions';
import {PHOTO_THEME, POPUP_THEMES} from '../../../assets/popupThemes';
import {selectPopupSettings} from '../../../redux/selectors/settings';
import {savePopupSettings} from '../../../redux/thunks/settings';
import Card from '../../components/Card';
import {useContentWidth} from '../../hooks/useContentWidth';
import PhotoButtons from './PhotoButtons';
import ThemeSwatch, {SWATCH_INSET} from './ThemeSwatch';

const GRID_PADDING = CARD_PADDING - SWATCH_INSET;
const MAX_COLUMN_COUNT = 3;
// The size of the longest label, "Midnight", at font scale 1, and the space that a swatch needs around it.
const LABEL_SIZE = {width: 60, height: 19};
const LABEL_MARGINS = {width: 24, height: 53};

const ThemeCard = () => {
  const dispatch = useDispatch();
  const {theme: selectedKey, photoPath} = useSelector(selectPopupSettings);
  const {fontScale} = useWindowDimensions();
  const gridWidth = Math.floor(useContentWidth() - 2 * GRID_PADDING);
  const fittingColumnCount = Math.floor(gridWidth / (LABEL_SIZE.width * fontScale + LABEL_MARGINS.width));
  const width = Math.floor(gridWidth / Math.max(1, Math.min(fittingColumnCount, MAX_COLUMN_COUNT)));
  const height = Math.round(LABEL_SIZE.height * fontScale + LABEL_MARGINS.height);

  const getSwatchProps = themeKey => ({
    height,
    isSelected: themeKey === selectedKey,
    onPress: () => dispatch(savePopupSettings({theme: themeKey})),
  });

  return (
    <Card contentStyle={styles.content}>
      <View role="radiogroup" aria-label="Theme" style={styles.grid}>
        {Object.entries(POPUP_THEMES).map(([themeKey, theme]) => (
          <ThemeSwatch key={themeKey} theme={theme} width={width} {...getSwatchProps(themeKey)} />
        ))}
        {photoPath && (
          <ThemeSwatch theme={PHOTO_THEME} photoPath={photoPath} width={gridWidth} {...getSwatchProps('photo')} />
        )}
      </View>
      <PhotoButtons hasPhoto={photoPath !== null} style={styles.buttons} />
    </Card>
  );
};

const styles = StyleSheet.create({
  content: {gap: 4, padding: GRID_PADDING},
  grid: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
  buttons: {margin: SWATCH_INSET},
});

export default ThemeCard;
