import {
  getSpeakerNames,
  HERO_SPEAKER,
  type Beat,
  type Expression,
  type World,
} from '@tokkun/contract';

export interface Figure {
  kind: 'hero' | 'cast' | 'boss';
  id: string;
  expression: Expression;
}

/** All that is on screen during one beat. */
export interface Frame {
  backdropId: string | undefined;
  figure: Figure | null;
  /** Null for narration. */
  speaker: { name: string; kind: Figure['kind'] | 'voice' } | null;
  text: string;
}

function getFigure({ speaker: id, expression = 'calm' }: Beat, world: World): Figure | null {
  if (!id) return null;
  if (id === HERO_SPEAKER) return { kind: 'hero', id, expression };
  const isCast = world.cast?.some((member) => member.id === id);
  return { kind: isCast ? 'cast' : 'boss', id, expression };
}

/** A figure stays on through narration only if it is the next to speak, before the backdrop changes. */
function isNextSpeaker(figure: Figure, remainingBeats: Beat[]): boolean {
  const next = remainingBeats.find(({ speaker, backdrop }) => speaker ?? backdrop);
  return next?.speaker === figure.id && !next.backdrop;
}

export function buildFrames(script: Beat[], world: World, heroName = 'You'): Frame[] {
  const speakerNames = getSpeakerNames(world, heroName);
  const frames: Frame[] = [];
  for (const [index, beat] of script.entries()) {
    const previous = frames.at(-1);
    const figure = getFigure(beat, world);
    const waitingFigure =
      previous?.figure && isNextSpeaker(previous.figure, script.slice(index))
        ? previous.figure
        : null;
    const name = beat.voice ?? (figure && speakerNames.get(figure.id));
    frames.push({
      backdropId: beat.backdrop ?? previous?.backdropId,
      figure: figure ?? waitingFigure,
      speaker: name ? { name, kind: figure?.kind ?? 'voice' } : null,
      text: beat.text,
    });
  }
  return frames;
}

/** What the picture shows, for a screen reader. */
export function describePicture({ backdropId, figure }: Frame, world: World): string {
  const backdrop = world.backdrops?.find(({ id }) => id === backdropId);
  const member = world.cast?.find(({ id }) => id === figure?.id);
  return [backdrop?.description ?? world.name, member?.description].filter(Boolean).join(' ');
}
