import {useId} from 'react';

/** Returns an id that is unique to the component instance and valid inside an SVG `url(#...)` reference. */
export const useSvgId = () => useId().replace(/\W/g, '');
