// The real function reads the scheme from the native manifest.
export const makeRedirectUri = ({ path }) => `tokkun://${path}`;
