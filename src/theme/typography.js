import { fontFace } from './fontFace';

// Each weight is a family of its own, as Android needs for fonts loaded at run time.
export const weights = {
  regular: fontFace('PublicSans-Regular', '400'),
  medium: fontFace('PublicSans-Medium', '500'),
  semibold: fontFace('PublicSans-SemiBold', '600'),
  bold: fontFace('PublicSans-Bold', '700'),
};

export const typography = {
  display: { ...weights.bold, fontSize: 28, lineHeight: 36 },
  title: { ...weights.bold, fontSize: 22, lineHeight: 28 },
  heading: { ...weights.bold, fontSize: 18, lineHeight: 24 },
  body: { ...weights.regular, fontSize: 16, lineHeight: 22 },
  label: { ...weights.semibold, fontSize: 15, lineHeight: 20 },
  small: { ...weights.regular, fontSize: 14, lineHeight: 20 },
  caption: { ...weights.regular, fontSize: 13, lineHeight: 18 },
  tiny: { ...weights.regular, fontSize: 12, lineHeight: 16 },
  badge: { ...weights.bold, fontSize: 12 },
};
