const parseChannels = color => [1, 3, 5].map(offset => parseInt(color.slice(offset, offset + 2), 16));

const toLinear = value => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);

function getLuminance(color) {
  const [red, green, blue] = parseChannels(color).map(channel => toLinear(channel / 255));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two #RRGGBB colors. */
export function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

/** Returns `topColor` painted over `bottomColor` with `opacity` (0-1). */
export function blendColors(bottomColor, topColor, opacity) {
  const topChannels = parseChannels(topColor);
  const channels = parseChannels(bottomColor).map((channel, index) =>
    Math.round(channel + (topChannels[index] - channel) * opacity),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
