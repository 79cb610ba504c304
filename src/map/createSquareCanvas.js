export const SQUARE_SIZE_PX = 256;

/** Returns the canvas for one square of a Leaflet grid layer. Its context draws in CSS pixels. */
export function createSquareCanvas() {
  const canvas = document.createElement('canvas');
  canvas.width = Math.round(SQUARE_SIZE_PX * window.devicePixelRatio);
  canvas.height = canvas.width;
  canvas.getContext('2d').scale(canvas.width / SQUARE_SIZE_PX, canvas.height / SQUARE_SIZE_PX);
  return canvas;
}
