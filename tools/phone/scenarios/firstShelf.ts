// The card that teaches the hold, which finds its own place from the phone's layout.
import { boxOf, expectScreen, shows, testIds } from '../drive/eyes';
import { launch } from '../drive/family';
import { enterGrownups, pressCalmly } from '../drive/gate';
import { fillProfile, holdThroughWelcome } from '../drive/grownup';
import { expect } from '../drive/phone';
import type { Scenarios } from '../protocol';

export const scenarios: Scenarios = {
  'the hold tip covers no toy, goes at a touch, and comes back from help'() {
    launch();
    holdThroughWelcome();
    fillProfile('Mia', 30);
    pressCalmly('profile-save');
    const { y, height } = boxOf('hold-tip');
    const toys = testIds('toy-').map(boxOf);
    expect(toys.length === 15, 'The shelf is not full.');
    expect(
      toys.every((toy) => toy.y >= y + height),
      'The tip covers a toy.',
    );

    pressCalmly('hold-tip-done');
    expect(!shows('hold-tip'), 'The tip stayed after a touch.');
    enterGrownups();
    pressCalmly('help');
    expectScreen('home', 'after help');
    expect(shows('hold-tip'), 'Help did not bring the tip back.');
  },
};
