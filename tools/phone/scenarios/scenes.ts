// The farm, the home and the town, with real fingers and across a restart.
import { distance } from '@/utils/geometry';

import { boxOf, pointOf, shows, textOf } from '../drive/eyes';
import { enterToy, launch, openToy } from '../drive/family';
import { drag, land, press, slide } from '../drive/hands';
import { expect, expectEqual, phone, soundsDuring, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

function expectHeard(clips: string[], act: () => void): void {
  const heard = soundsDuring(() => {
    act();
    wait(2500);
  });
  expectEqual(
    clips.filter((clip) => !heard.includes(clip)),
    [],
    `Missing from ${heard.join(' ')}`,
  );
}

export const scenarios: Scenarios = {
  'a duck dropped on the cow hides nothing'() {
    openToy('farm');
    drag('piece-duck', 'piece-cow');
    wait(3000);
    expectHeard(['sounds_cow', 'voices_en_cow'], () => press('piece-cow'));
    expectHeard(['sounds_duck', 'voices_en_duck'], () => press('piece-duck'));
  },

  'a horse dropped at the side stays whole'() {
    openToy('farm');
    drag('piece-horse', { x: 1, y: pointOf('piece-horse').y });
    wait(2000);
    expect(boxOf('piece-horse').x > -1, 'The horse is cut off');
  },

  "the family's apple is named, carried and eaten"() {
    openToy('family-home');
    expectHeard(['voices_en_apple'], () => phone.cancel(land('piece-apple')));
    drag('piece-apple', 'piece-dad');
    wait(600);
    expect(!shows('piece-apple'), 'The apple is whole');
    expectEqual(textOf('caption'), 'Yummy!', 'The caption');
    wait(2000);
    expect(shows('piece-apple'), 'No apple came back');
  },

  'a rider moves with the bus, with no commit'() {
    openToy('town');
    drag('piece-mum', 'piece-bus');
    wait(4000);
    const apart = (): number => distance(pointOf('piece-mum'), pointOf('piece-bus'));
    const [before, from] = [apart(), pointOf('piece-bus', 0.5, 0.8)];
    const finger = land(from);
    wait(4000);
    const { commits } = phone.costOf(() => slide(finger, { x: from.x - 80, y: from.y }));
    expect(before < 70 && Math.abs(apart() - before) < 2, `Mum is ${apart()} from the bus`);
    expectEqual(commits, 0, 'Commits');
  },

  'a scene opens as it was left': [
    () => {
      openToy('farm');
      drag('piece-cow', 'piece-door-barn');
      wait(2000);
      drag('piece-cow', 'piece-stall-1');
      wait(2000);
    },
    () => {
      launch();
      enterToy('farm');
      expect(shows('place-barn'), 'Not in the barn');
      expect(distance(pointOf('piece-cow'), pointOf('piece-stall-1')) < 30, 'Not in her stall');
    },
  ],
};
