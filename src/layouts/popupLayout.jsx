import {PHOTO_THEME, POPUP_PHOTO_SIZE, POPUP_THEMES} from '../assets/popupThemes';
import {createBackgroundShape} from './cardBackground';
import {createFullPopupShapes, createMiniPopupShapes} from './popupShapes';
import {renderShapes} from './renderShapes';

const SCREEN_MARGIN = 16;
const MAX_CARD_WIDTH = 400;

// The height does not depend on the reading, so a popup that updates in place never changes its size.
export const POPUP_STYLES = {
  full: {height: 232, radius: 28, createShapes: createFullPopupShapes},
  mini: {height: 68, radius: 34, createShapes: createMiniPopupShapes},
};

/** The library stretches the file to imageWidth x imageHeight, so these keep the aspect ratio of the crop. */
function renderPhoto({Overlap, Image}, photoPath, {width, height, radius}) {
  const scale = Math.max(width / POPUP_PHOTO_SIZE.width, height / POPUP_PHOTO_SIZE.height);
  const clipStyle = {width, height, borderRadius: radius, overflow: 'hidden', backgroundColor: PHOTO_THEME.onLevel};
  return (
    <Overlap style={clipStyle}>
      <Image
        image={photoPath}
        imageWidth={POPUP_PHOTO_SIZE.width * scale}
        imageHeight={POPUP_PHOTO_SIZE.height * scale}
        resizeMode="cover"
        style={{width, height}}
      />
    </Overlap>
  );
}

/** Returns the element of a PopupModel and its size in dp, for a screen that is `widthDp` wide. */
export function createPopupLayout(primitives, {device, style, theme: themeKey, photoPath}, widthDp) {
  const {Overlap} = primitives;
  const {height, radius, createShapes} = POPUP_STYLES[style];
  const width = Math.min(Math.floor(widthDp) - 2 * SCREEN_MARGIN, MAX_CARD_WIDTH);
  const card = {width, height, radius};
  const hasPhoto = themeKey === 'photo' && Boolean(photoPath);
  const theme = hasPhoto ? PHOTO_THEME : POPUP_THEMES[themeKey === 'photo' ? 'classic' : themeKey];
  const element = (
    <Overlap accessibilityLabel={device.description} style={{width, height, borderRadius: radius}}>
      {hasPhoto && renderPhoto(primitives, photoPath, card)}
      {renderShapes(primitives, [createBackgroundShape(theme, card), ...createShapes(card, device, theme)])}
    </Overlap>
  );
  return {element, width, height};
}
