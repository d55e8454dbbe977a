// A seeded five-finger monkey on every screen that a child sees.
import { TOY_IDS } from '@/rules/catalogue';

import { RESTING } from '../../../e2e/support/records';
import { boxOf, expectScreen, grainLayers, testIds } from '../drive/eyes';
import { leaveToy, openShelf, openToy, stored } from '../drive/family';
import { Monkey } from '../drive/monkey';
import { expect, expectEqual, phone, wait } from '../drive/phone';
import type { Scenarios } from '../protocol';

const FLURRIES = 8;
const MOST_PLAYERS = 12;
const MOST_VIEWS = 120;
const CALM_AFTER_MS = 30_000;

function grownUpsChoices(): unknown[] {
  const { selection } = stored<{ selection: object }>('profile/p0')!;
  const { active } = stored<{ active: boolean }>('entitlement') ?? {};
  return [selection, !!active, stored('settings'), stored('play-time')];
}

function hammer(screen: string, seed: number, mayPick = false): void {
  const before = grownUpsChoices();
  new Monkey(seed).play(FLURRIES, () => {
    expectScreen(screen, 'with no full hold');
    // Each is tiled into a bitmap of the screen's size, about 10 MB.
    expect(grainLayers() <= 1, `${grainLayers()} grain layers`);
  });
  wait(3000);
  phone.advance(CALM_AFTER_MS, () => phone.speaker.sounding().length === 0);

  expectScreen(screen, 'afterwards');
  expect(!phone.device.exited, 'The back button closed the app');
  expectEqual(grownUpsChoices(), before, "A grown-up's choices");
  expectEqual(testIds('hold-ring'), [], 'Still held');
  // From three, one tapped piece stays in hand until it is placed.
  expect(testIds('in-hand').length <= (mayPick ? 1 : 0), 'A piece is still in hand');
  expectEqual(phone.speaker.sounding(), [], 'Still sounding');
  expect(phone.speaker.mostPlayers <= MOST_PLAYERS, `${phone.speaker.mostPlayers} audio players`);
  expect(phone.nativeViews() <= MOST_VIEWS, `${phone.nativeViews()} native views`);
  const lost = testIds('piece-').filter((id) => !Number.isFinite(boxOf(id).x + boxOf(id).y));
  expectEqual(lost, [], 'Pieces with no place');
}

export const scenarios: Scenarios = {
  'on the shelf'() {
    openShelf({ plan: null });
    hammer('home', 98);
  },

  'on Rest'() {
    openShelf({ records: { 'play-time': RESTING } });
    hammer('rest', 99);
  },
};

TOY_IDS.forEach((toy, index) => {
  scenarios[`in ${toy}`] = () => {
    // The two phones meet different monkeys, of either side of three years.
    const ios = phone.platform === 'ios';
    openToy(toy, { ageMonths: ios ? 50 : 26 });
    hammer('toy', index + (ios ? 100 : 200), ios);
    leaveToy();
    expectScreen('home', 'after a full hold');
  };
});
