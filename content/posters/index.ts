// Written by `npm run demos:render`.
import posterBarbellBackSquat from './barbell-back-squat.webp';
import posterPlank from './plank.webp';
import posterPushUp from './push-up.webp';

/** Each clip's still, by video id. */
export const posters: Record<string, number> = {
  'barbell-back-squat': posterBarbellBackSquat,
  plank: posterPlank,
  'push-up': posterPushUp,
};
