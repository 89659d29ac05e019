export const RIM_COLOR = '#C4ACFF';
