import { locate, pair, soft, toWorld, tube, type Attachment, type Point } from '../../language';

/** Two parallel grips whose struts meet at the cable. */
export const vHandle: Attachment = (body, source) => {
  const hands = locate(body, 'hands');
  const clip = source.clone().sub(hands).setLength(0.15).add(hands);
  const grips = pair((_, side) => {
    const end = (x: number): Point => toWorld(body.arms[side].grip, [x, 0, 0]);
    return tube([clip, end(0.065), end(-0.065), clip], 0.011);
  });
  return { clip, parts: soft(grips) };
};
