import { hash } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';

import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';

import { exercises } from '../../../content/exercises';
import { POSTER_INDEX, clipFile, posterFile, readManifest } from '../media/files';
import { isCurrent } from '../media/fingerprint';
import { subjects, unposed } from '../subjects';

const CLIP_BUDGET_BYTES = 25_000_000;
const POSTER_BUDGET_BYTES = 1_500_000;

const videoIds = exercises.map((exercise) => exercise.videoId);
const clipPaths = videoIds.map(clipFile);
const posterPaths = videoIds.map(posterFile);

function sumFileSizes(paths: string[]): number {
  return sumBy(paths, (path) => statSync(path).size);
}

function findDuplicateFiles(paths: string[]): string[][] {
  const pathsByDigest = groupBy(paths, (path) => hash('sha256', readFileSync(path)));
  return Object.values(pathsByDigest).filter((group) => group.length > 1);
}

test('every exercise has a demo', () => {
  expect(unposed.map((exercise) => exercise.id)).toEqual([]);
});

test('every demo has a current clip and poster (fix with `npm run demos:render`)', () => {
  const manifest = readManifest();
  const staleSubjects = subjects.filter((subject) => !isCurrent(subject, manifest));
  expect(staleSubjects.map(({ exercise }) => exercise.id)).toEqual([]);
});

test('the poster index imports every poster', () => {
  const indexSource = readFileSync(POSTER_INDEX, 'utf8');
  const missingIds = videoIds.filter((videoId) => !indexSource.includes(`./${videoId}.webp`));
  expect(missingIds).toEqual([]);
});

test('no two clips are identical', () => {
  expect(findDuplicateFiles(clipPaths)).toEqual([]);
});

test('the clips total at most 25 MB', () => {
  expect(sumFileSizes(clipPaths)).toBeLessThanOrEqual(CLIP_BUDGET_BYTES);
});

test('the posters total at most 1.5 MB', () => {
  expect(sumFileSizes(posterPaths)).toBeLessThanOrEqual(POSTER_BUDGET_BYTES);
});
