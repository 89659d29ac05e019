export default { LONG: 1, TOP: 1, showWithGravity: jest.fn() };
