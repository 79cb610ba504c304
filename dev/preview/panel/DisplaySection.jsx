import {PHONE_SIZES} from '../phoneSizes.mjs';
import Choice from './Choice';
import Section from './Section';

const COLOR_SCHEME_LABELS = {light: 'Light', dark: 'Dark'};
const FONT_SCALE_LABELS = {'1.0': '100%', 1.3: '130%', '2.0': '200%'};
const SIZE_LABELS = Object.fromEntries(
  Object.entries(PHONE_SIZES).map(([name, {width, height}]) => [name, `${width} × ${height}`]),
);

const DisplaySection = ({display, onChange}) => (
  <Section title="Display" icon="palette-outline">
    <Choice
      label="Theme"
      options={COLOR_SCHEME_LABELS}
      value={display.colorScheme}
      onChange={colorScheme => onChange({colorScheme})}
    />
    <Choice label="Size" options={SIZE_LABELS} value={display.size} onChange={size => onChange({size})} />
    <Choice
      label="Text"
      options={FONT_SCALE_LABELS}
      value={display.fontScale.toFixed(1)}
      onChange={fontScaleText => onChange({fontScale: Number(fontScaleText)})}
    />
  </Section>
);

export default DisplaySection;
