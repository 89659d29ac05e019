// Written by `npm run demos:render`.

/** Each clip's still, by video id. */
export const posters: Record<string, number> = {};
