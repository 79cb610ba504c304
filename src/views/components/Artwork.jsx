import {memo} from 'react';
import {ARTWORK} from '../../assets/artwork';
import SvgMarkup from './SvgMarkup';

/** `name` is a key of ARTWORK. */
const Artwork = ({name, size, style}) => <SvgMarkup xml={ARTWORK[name]} width={size} style={style} />;

export default memo(Artwork);
