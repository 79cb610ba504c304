import {ARTWORK, getArtworkKey} from '../assets/artwork';
import {ICON_PATHS} from '../assets/icons';
import {getLevelRange} from '../rules/levelRange';
import {createSvgMarkup, createSvgShape} from './shapes';
import {estimateTextWidth} from './typography';

export const TRACK_OPACITY = 0.16;

function getStatusText({level, isCharging, isStale}) {
  if (isStale) {
    return 'stale';
  }
  if (isCharging) {
    return 'charging';
  }
  return getLevelRange(level) === 'low' ? 'low' : null;
}

/** Always three captions, so that gauges can be compared at the same index. */
function getCaptions(component) {
  const {label, level, lastKnownLevel} = component;
  if (level === null && lastKnownLevel !== null) {
    // Without room for both, the last known level says more than the label, which the artwork repeats.
    return [`${label} was ${lastKnownLevel}%`, `was ${lastKnownLevel}%`, label];
  }
  const statusText = level === null ? null : getStatusText(component);
  return [statusText ? `${label} · ${statusText}` : label, label, label];
}

function createGauge(component, formFactor, theme) {
  const {key, label, level, lastKnownLevel, isCharging, isStale} = component;
  const isCurrent = level !== null && !isStale;
  const range = isCurrent ? getLevelRange(level) : null;
  return {
    key,
    level,
    fillLevel: level ?? lastKnownLevel,
    color: isCurrent ? theme.level[range] : theme.stale,
    textColor: isCurrent ? theme.text : theme.secondaryText,
    artwork: ARTWORK[getArtworkKey(key, formFactor)],
    badgeIcons: [isCurrent && isCharging && 'lightning-bolt', range === 'low' && 'exclamation-thick'].filter(Boolean),
    label,
    captions: getCaptions(component),
  };
}

/** Returns what a ring or a bar shows for each component of a DeviceSummary. `captions` are ordered longest first. */
export const createGauges = (device, theme) =>
  device.components.map(component => createGauge(component, device.formFactor, theme));

/** Returns one caption for each gauge, all equally detailed, or [] if not even the labels fit in `getWidth(gauge)`. */
export function findFittingCaptions(gauges, fontSize, getWidth) {
  const captionLists = gauges[0].captions.map((caption, index) => gauges.map(({captions}) => captions[index]));
  const isFitting = (caption, index) => estimateTextWidth(caption, fontSize) <= getWidth(gauges[index]);
  return captionLists.find(captions => captions.every(isFitting)) ?? [];
}

export function createBadgeShape(box, iconName, color, theme) {
  const disc = `<circle cx="18" cy="18" r="16.5" fill="${color}" stroke="${theme.onLevel}" stroke-width="3"/>`;
  const icon = `<path d="${ICON_PATHS[iconName]}" transform="translate(7.2 7.2) scale(0.9)" fill="${theme.onLevel}"/>`;
  return createSvgShape(box, createSvgMarkup(36, 36, disc + icon));
}
