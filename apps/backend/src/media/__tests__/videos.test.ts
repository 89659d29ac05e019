import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bearer, failure } from '../../__tests__/support/client';
import { useBackend } from '../../__tests__/support/testBackend';
import { HOUR, MINUTE } from '../../time';

const folder = mkdtempSync(path.join(tmpdir(), 'tokkun-media-'));
const backend = useBackend(() => ({ MEDIA_DIR: folder }));
const putClip = (id: string, bytes: string) => writeFileSync(path.join(folder, `${id}.mp4`), bytes);
const askForLink = async (id: string) =>
  backend.get(`/catalog/videos/${id}`, bearer(await backend.signUp()));

let link: string;
beforeEach(async () => {
  putClip('squat', '0123456789');
  putClip('lunge', 'abcdefghij');
  link = (await askForLink('squat')).body.url;
});
afterAll(() => rmSync(folder, { recursive: true }));

test('a link needs a sign-in', async () => {
  expect(await backend.get('/catalog/videos/squat')).toMatchObject(failure('access_token_invalid'));
});

test.each(['unknown', 'Squat', 'squat.mp4', '..%2Fsquat', 'squat%00', 'x'.repeat(300)])(
  'the id %s is not found',
  async (id) => {
    expect(await askForLink(id)).toMatchObject(failure('not_found'));
  },
);

test('a link streams its clip with validators and cache headers', async () => {
  const { status, body, headers } = await backend.get(link);
  expect({ status, body }).toEqual({ status: 200, body: '0123456789' });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'video/mp4',
    'content-length': '10',
    'accept-ranges': 'bytes',
    'cache-control': expect.stringMatching(/^private, max-age=\d{4}$/),
  });
  expect((await backend.get(link, { 'If-None-Match': headers.get('ETag')! })).status).toBe(304);
  expect(
    (await backend.get(link, { 'If-Modified-Since': headers.get('Last-Modified')! })).status,
  ).toBe(304);
  expect((await backend.send(link, { method: 'HEAD' })).headers.get('Content-Length')).toBe('10');
});

test.each([
  ['0-1', 206, 'bytes 0-1/10', '01'],
  ['0-0', 206, 'bytes 0-0/10', '0'],
  ['7-', 206, 'bytes 7-9/10', '789'],
  ['-2', 206, 'bytes 8-9/10', '89'],
  ['8-99', 206, 'bytes 8-9/10', '89'],
  ['10-', 416, 'bytes */10', ''],
])('the range %s gets %i', async (range, status, contentRange, body) => {
  const reply = await backend.get(link, { Range: `bytes=${range}` });
  expect(reply).toMatchObject({ status, body });
  expect(reply.headers.get('Content-Range')).toBe(contentRange);
});

test('a clip replaced in the folder is served whole to a player that held the old one', async () => {
  const resume = { Range: 'bytes=5-', 'If-Range': (await backend.get(link)).headers.get('ETag')! };
  expect(await backend.get(link, resume)).toMatchObject({ status: 206, body: '56789' });
  putClip('squat', 'filmed footage');
  expect(await backend.get(link, resume)).toMatchObject({ status: 200, body: 'filmed footage' });
});

test.each([
  ['clip', /squat/, 'lunge'],
  ['expiry', /expires=/, 'expires=9'],
  ['signature', /signature=.{4}/, 'signature=AAAA'],
  ['signature length', /signature=/, 'signature=é'],
  ['query', /\?.*/, ''],
])('a link with a changed %s is refused', async (_, part, replacement) => {
  expect(await backend.get(link.replace(part, replacement))).toMatchObject(failure('link_invalid'));
});

test('a link lasts between one and two hours', async () => {
  backend.advanceClock(HOUR - MINUTE);
  expect((await backend.get(link)).status).toBe(200);
  backend.advanceClock(HOUR + MINUTE);
  expect(await backend.get(link)).toMatchObject(failure('link_invalid'));
});
