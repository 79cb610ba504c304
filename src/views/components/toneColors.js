/** Returns the colors of a tinted element. `tone` is 'primary', 'neutral', 'success', 'warning' or 'error'. */
export function getToneColors(palette, tone) {
  const [backgroundColor, iconColor, textColor = iconColor] = {
    primary: [palette.primaryContainer, palette.primary, palette.onPrimaryContainer],
    neutral: [palette.outline, palette.secondaryText],
    success: [palette.successContainer, palette.success],
    warning: [palette.warningContainer, palette.warning],
    error: [palette.errorContainer, palette.error],
  }[tone];
  return {backgroundColor, iconColor, textColor};
}
