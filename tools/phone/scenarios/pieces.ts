// Every piece of every toy answers as itself.
import { CATALOGUE, type ToyId } from '@/rules/catalogue';

import { inView, labelOf, pointOf, shows, testIds, textOf } from '../drive/eyes';
import { enterToy, leaveToy, openToy } from '../drive/family';
import { press } from '../drive/hands';
import { expect, expectEqual, FRAME_MS, phone, soundsDuring, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

/** Played for any touch, even on bare ground, so it is no piece's answer. */
const SOFT_TAP = 'sounds_tap';
/** Their pieces say sounds and numbers, which their own plays check. */
const LEARNING: ToyId[] = ['letter-sounds', 'words', 'frog-balance'];
const SECOND_PLACES: Partial<Record<ToyId, string>> = {
  farm: 'barn',
  'family-home': 'garden',
  town: 'shop',
};
/** The middle of a bath may be under its bather. */
const POINTS = [
  [0.5, 0.5],
  [0.5, 0.8],
  [0.2, 0.5],
  [0.8, 0.2],
] as const;

/** What is wrong with a piece's answer, if anything. The touch is cancelled, to change less. */
function faultOf(piece: string, [across, down]: readonly [number, number], named: boolean): string {
  const label = labelOf(piece);
  let [moved, said] = [false, ''];
  const heard = soundsDuring(() => {
    const cost = phone.costOf(() => {
      const finger = phone.down(pointOf(piece, across, down));
      wait(2 * FRAME_MS);
      said = textOf('caption');
      phone.cancel(finger);
    });
    moved = cost.commits + cost.animatedUpdates > 0;
    wait(300);
  });
  if (heard.every((clip) => clip === SOFT_TAP)) return 'is silent';
  if (named && said && !label.startsWith(said)) return `says ${said}, not ${label}`;
  return moved ? '' : 'does not move';
}

function goTo(place?: string): void {
  if (!place) return;
  press(`piece-door-${place}`);
  wait(4000);
  expect(shows(`place-${place}`), `Not in the ${place}`);
}

function openAfresh(toy: ToyId, place?: string): void {
  leaveToy();
  const { storage } = phone.device;
  [...storage.keys()]
    .filter((key) => key.includes('/keepsake/'))
    .forEach((key) => storage.delete(key));
  enterToy(toy);
  goTo(place);
}

export const scenarios: Scenarios = {
  'a slap on empty sky stirs an animal, and names none'() {
    openToy('farm', { ageMonths: 8 });
    const heard = soundsDuring(() => {
      press(pointOf('toy-stage', 0.1, 0.18));
      wait(2000);
    });
    expect(heard.length > 0, 'Silence');
    expectEqual(
      heard.filter((clip) => clip.startsWith('voices')),
      [],
      'Words',
    );
  },
};

function touchEachPiece(toy: ToyId, minAgeMonths: number, place?: string): void {
  openToy(toy, {
    ageMonths: minAgeMonths + (phone.platform === 'ios' ? 0 : 24),
    settings: { playLanguage: 'es' },
  });
  goTo(place);
  const named = !LEARNING.includes(toy);
  const faults: string[] = [];
  const pieces = testIds('piece-').filter(inView);
  expect(pieces.length >= 4, `${pieces.length} pieces`);
  for (const piece of pieces) {
    let fault = 'is gone';
    for (const point of POINTS) {
      // Opening again is slow, so it is kept for a piece that an earlier touch may have upset.
      if (point !== POINTS[0] || !shows(piece)) openAfresh(toy, place);
      if (!shows(piece)) break;
      fault = faultOf(piece, point, named);
      wait(4000);
      if (!fault) break;
    }
    // Some toys deal other pieces each time.
    if (fault && shows(piece)) faults.push(`${piece} ${fault}`);
  }
  expectEqual(faults, [], 'Faults');
  const spoken = phone.speaker.heard.filter((clip) => clip.startsWith('voices_'));
  expectEqual([...new Set(spoken.map((clip) => clip.split('_')[1]))], ['es'], 'Languages');
}

for (const { id: toy, minAgeMonths } of CATALOGUE) {
  scenarios[`each piece of ${toy} answers as itself`] = () => touchEachPiece(toy, minAgeMonths);
  const place = SECOND_PLACES[toy];
  if (place)
    scenarios[`each piece in the ${place} of ${toy} answers as itself`] = () =>
      touchEachPiece(toy, minAgeMonths, place);
}
