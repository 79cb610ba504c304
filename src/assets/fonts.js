/** Each family is the base name of a file in ./fonts. Android selects a weight by family, not by fontWeight. */
export const FONTS = {
  regular: 'Figtree-Regular',
  semiBold: 'Figtree-SemiBold',
  bold: 'Figtree-Bold',
  extraBold: 'Figtree-ExtraBold',
};
