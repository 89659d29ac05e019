import { EXPERIENCES } from '@tokkun/contract';
import type { Exercise } from '@tokkun/contract';

import { faultIf, valuesById } from '../entry';
import type { Entry, Fault } from '../entry';

const LINKS = ['easier', 'harder'] as const;
type Link = (typeof LINKS)[number];

function leadsBackToItself(start: Exercise, link: Link, catalog: Map<string, Exercise>): boolean {
  const visited = new Set<string>();
  let id = start[link];
  while (id && !visited.has(id)) {
    visited.add(id);
    id = catalog.get(id)?.[link] ?? null;
  }
  return visited.has(start.id);
}

function checkLink(
  { value, at }: Entry<Exercise>,
  link: Link,
  catalog: Map<string, Exercise>,
): Fault[] {
  const id = value[link];
  if (id === null) return [];
  const target = catalog.get(id);
  if (!target) return [`${at(link)}: There is no exercise "${id}"`];
  if (leadsBackToItself(value, link, catalog)) {
    return [`${at(link)}: Leads in a circle back to "${value.id}"`];
  }
  const rise = EXPERIENCES.indexOf(target.difficulty) - EXPERIENCES.indexOf(value.difficulty);
  return faultIf(
    link === 'easier' ? rise > 0 : rise < 0,
    at(link),
    `"${id}" is ${target.difficulty}, which is not ${link} than ${value.difficulty}`,
  );
}

export function checkProgressions(entries: Entry<Exercise>[]): Fault[] {
  const catalog = valuesById(entries);
  return entries.flatMap((entry) => LINKS.flatMap((link) => checkLink(entry, link, catalog)));
}
