// The sand of the fossil dig, which is redrawn with no render.
import { nodeOf, pointOf } from '../drive/eyes';
import { openToy } from '../drive/family';
import { land, slide } from '../drive/hands';
import { expect, expectEqual, phone, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

function heaps(): number {
  return String(phone.propsOf(nodeOf('grains')).d).split('M').length - 1;
}

export const scenarios: Scenarios = {
  'sand is brushed away with no commit in fossil-dig'() {
    openToy('fossil-dig');
    const finger = land(pointOf('piece-sand', 0.05, 0.4));
    wait(1000);
    const before = heaps();
    const { commits } = phone.costOf(() => slide(finger, pointOf('piece-sand', 0.05, 0.6)));
    expect(heaps() < before, `${heaps()} heaps are left of ${before}`);
    expectEqual(commits, 0, 'Commits');
  },
};
