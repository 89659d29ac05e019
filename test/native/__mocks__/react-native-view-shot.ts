export const captureRef = jest.fn(async () => btoa('picture'));
