import {
  createRadialGradient,
  createSvgElements,
  createSymmetricPath,
  clipToPath,
  drawGlow,
  drawSilhouette,
  fillPath,
  listNodes,
  mixColors,
  sampleSpine,
} from '..';

const SQUARE = 'M0 0H10V10H0Z';

function listElements(drawing) {
  const elements = [];
  createSvgElements(drawing, (tag, attributes) => elements.push({ tag, ...attributes }), 'test');
  return elements;
}

test('mixColors interpolates each channel', () => {
  expect(mixColors('#000000', '#FF8000', 0.5)).toBe('#804000');
});

test('createSymmetricPath returns along the reflected half', () => {
  expect(createSymmetricPath('M0 0Q10 0 10 10L0 20')).toBe(
    'M0 0Q10 0 10 10L0 20L-10 10Q-10 0 0 0Z',
  );
});

test('sampleSpine passes through a middle point, heading from one neighbour to the other', () => {
  const spine = [
    [0, 0, 20],
    [50, 30, 10],
    [100, 0, 0],
  ] as const;
  expect(sampleSpine(spine, 0.5)).toEqual({ x: 50, y: 30, width: 10, angle: 0 });
});

test('a silhouette leaves out glows', () => {
  const drawing = [drawGlow(0, 0, 50, 50, '#FFFFFF'), fillPath(SQUARE, '#FF0000')];
  expect(listNodes(drawSilhouette(drawing, '#000000'))).toMatchObject([
    { path: SQUARE, fill: '#000000' },
  ]);
});

test('only equal gradients share a definition', () => {
  const drawing = ['#FF0000', '#0000FF', '#FF0000'].map((color) =>
    fillPath(SQUARE, createRadialGradient([[0, color]])),
  );
  const paths = listElements(drawing).filter(({ tag }) => tag === 'path');
  expect(paths.map(({ fill }) => fill)).toEqual(['url(#test-0)', 'url(#test-1)', 'url(#test-0)']);
});

test.each([
  ['fillOpacity', { fill: '#FF0000' }],
  ['strokeOpacity', { fill: 'none', stroke: '#000000' }],
  ['opacity', { fill: '#FF0000', stroke: '#000000' }],
])('a translucent path gets %s with the paints %j', (attribute, paints) => {
  const [path] = listElements({ path: SQUARE, opacity: 0.5, ...paints });
  expect(path).toEqual({ tag: 'path', d: SQUARE, ...paints, [attribute]: 0.5 });
});

test('a clipped group states the nonzero rule', () => {
  expect(listElements(clipToPath(SQUARE, fillPath(SQUARE, '#FF0000')))).toContainEqual({
    tag: 'g',
    clipPath: 'url(#test-0)',
    clipRule: 'nonzero',
  });
});
