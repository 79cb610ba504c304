import {ICON_PATHS} from '../../src/assets/icons';

const SvgIcon = ({name, size = 18}) => (
  <svg className="icon" width={size} height={size} viewBox="0 0 24 24" aria-hidden>
    <path d={ICON_PATHS[name]} fill="currentColor" />
  </svg>
);

export default SvgIcon;
