export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  medium: { width: 390, height: 844 },
  large: { width: 430, height: 932 },
};
