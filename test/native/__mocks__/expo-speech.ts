import { spokenTexts } from '../support/system';

export const speak = jest.fn((text) => void spokenTexts.push(text));
export const stop = jest.fn(async () => {});
