export const captureRef = jest.fn(async () => 'file:///cache/card.png');
