/** A short movement that ends where it began. */
export type Reaction = 'hop' | 'wiggle' | 'squash' | 'swell' | 'spin' | 'nod' | 'none';

export const REACTION_MS = 520;

export interface Flourish {
  /** As a share of the sprite's height. */
  rise: number;
  turn: number;
  widen: number;
  heighten: number;
}

export function flourishAt(reaction: Reaction, time: number): Flourish {
  'worklet';
  const arc = Math.sin(Math.PI * time);
  const wobble = Math.sin(3 * Math.PI * time) * (1 - time);
  const flourish = { rise: 0, turn: 0, widen: 1, heighten: 1 };
  if (reaction === 'hop') {
    flourish.rise = 0.24 * Math.abs(Math.sin(2 * Math.PI * time)) * (1 - time) ** 1.5 * 1.5;
    flourish.heighten = 1 + 0.08 * wobble;
  }
  if (reaction === 'wiggle') flourish.turn = 16 * Math.sin(4 * Math.PI * time) * (1 - time);
  if (reaction === 'nod') flourish.turn = -20 * wobble;
  if (reaction === 'spin' && time < 1) flourish.turn = 360 * (1 - (1 - time) ** 2);
  if (reaction === 'swell') flourish.widen = flourish.heighten = 1 + 0.3 * arc * (1 - time);
  if (reaction === 'squash') {
    flourish.widen = 1 + 0.2 * wobble;
    flourish.heighten = 1 - 0.22 * wobble;
    flourish.rise = -0.11 * wobble;
  }
  return flourish;
}
