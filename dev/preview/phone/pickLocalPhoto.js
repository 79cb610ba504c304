const JPEG_QUALITY = 0.85;

const chooseFile = () =>
  new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept: 'image/*'});
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });

/** Stands for the picker and the crop: resolves to a data URL of the file's center, or to null when cancelled. */
export const pickLocalPhoto = async ({width, height}) => {
  const file = await chooseFile();
  if (!file) {
    return null;
  }
  const image = await window.createImageBitmap(file);
  const scale = Math.max(width / image.width, height / image.height);
  const [scaledWidth, scaledHeight] = [image.width * scale, image.height * scale];
  const canvas = Object.assign(document.createElement('canvas'), {width, height});
  canvas
    .getContext('2d')
    .drawImage(image, (width - scaledWidth) / 2, (height - scaledHeight) / 2, scaledWidth, scaledHeight);
  return canvas.toDataURL('image/jpeg', JPEG_QUALITY);
};
