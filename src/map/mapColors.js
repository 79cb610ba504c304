import {DARK_PALETTE, LIGHT_PALETTE} from '../assets/palette';

const LIGHT_TERRAIN = {land: '#F8F3E8', town: '#E6CFB6', water: '#C3DDE6', shore: '#8FBCCC', border: '#A8938A'};
const DARK_TERRAIN = {land: '#2C2522', town: '#4D3C31', water: '#121D24', shore: '#35586A', border: '#8A7B74'};

export function getMapColors(isDark) {
  const {primary, onPrimary, surface, text, secondaryText, primaryContainer} = isDark ? DARK_PALETTE : LIGHT_PALETTE;
  const terrain = isDark ? DARK_TERRAIN : LIGHT_TERRAIN;
  return {primary, onPrimary, surface, text, secondaryText, primaryContainer, ...terrain};
}
