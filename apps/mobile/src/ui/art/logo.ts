/** Tokkun's mark, a slanted T whose stem is a lightning bolt, in a 512 × 512 box. */
export const LOGO_PATH = 'M96 56H488L440 152H48Z M212 176H328L288 268H372L164 500L216 344H140Z';
