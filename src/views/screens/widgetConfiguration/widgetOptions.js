export const SIZE_OPTIONS = [
  {value: 's', label: 'Small'},
  {value: 'm', label: 'Medium'},
  {value: 'l', label: 'Large'},
];

export const APPEARANCE_OPTIONS = [
  {value: 'light', label: 'Light'},
  {value: 'dark', label: 'Dark'},
  {value: 'theme', label: 'Match theme'},
];

export const LAYOUT_OPTIONS = [
  {value: 'rings', label: 'Rings'},
  {value: 'bars', label: 'Bars'},
  {value: 'case', label: 'Case'},
];

export const PHOTO_THEME_HINT = 'Your photo stays private, so widgets use Classic instead.';
export const NO_CASE_HINT = 'This device reports no case level, so it shows rings.';
export const RESIZE_HINT =
  'Large adds the time left where it fits. To resize the widget, drag its edges on the home screen.';
