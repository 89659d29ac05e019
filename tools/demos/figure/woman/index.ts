export { sculptHeadMeshes } from './head';
export { MASSES } from './masses';
export { getMaterialAt } from './outfit';
