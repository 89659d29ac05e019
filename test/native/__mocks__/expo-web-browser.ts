export const openAuthSessionAsync = jest.fn(async () => ({ type: 'dismiss' }));
