import * as fc from 'fast-check';

import { recommendedToys } from './age';
import { TOY_IDS } from './catalogue';
import { atOpening, withRecommendedToys, withToyToggled } from './child';
import { nextShelf } from './rotation';

const PROFILE = { id: 'p', name: 'Mia', birthYear: 2025, birthMonth: 6, avatarId: 'avatar_0' };
const NOW = new Date(2027, 0);
const NEXT_YEAR = new Date(2028, 0);

it('shows toys 1-15 of twenty, then 16-20 and 1-10', () => {
  const first = nextShelf(TOY_IDS, 0);
  expect(first.lastShownIds).toEqual(TOY_IDS.slice(0, 15));
  expect(nextShelf(TOY_IDS, first.cursor).lastShownIds).toEqual([
    ...TOY_IDS.slice(15),
    ...TOY_IDS.slice(0, 10),
  ]);
});

it('shows 15 toys or fewer whole and in order, wherever the cursor was', () => {
  fc.assert(
    fc.property(fc.subarray([...TOY_IDS], { maxLength: 15 }), fc.nat(), (selected, cursor) => {
      expect(nextShelf(selected, cursor)).toEqual({ lastShownIds: selected, cursor: 0 });
    }),
  );
});

it('shows 15 different toys of a larger selection, and all of it within two openings', () => {
  fc.assert(
    fc.property(fc.subarray([...TOY_IDS], { minLength: 16 }), fc.nat(), (selected, cursor) => {
      const first = nextShelf(selected, cursor);
      const second = nextShelf(selected, first.cursor);
      expect(first.lastShownIds).toHaveLength(15);
      expect(new Set(first.lastShownIds).size).toBe(15);
      expect(new Set([...first.lastShownIds, ...second.lastShownIds])).toEqual(new Set(selected));
    }),
  );
});

it('follows the child’s age until a grown-up changes the selection', () => {
  const child = withRecommendedToys(PROFILE, NOW);
  expect(atOpening(child, NEXT_YEAR).rotation.lastShownIds).toEqual(
    recommendedToys(PROFILE, NEXT_YEAR),
  );
  const customized = withToyToggled(child, 'rocket');
  expect(atOpening(customized, NEXT_YEAR).selection).toEqual(customized.selection);
});

it('keeps a selection in catalogue order, whatever order it was made in', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...TOY_IDS), { minLength: 1 }), (toggles) => {
      const child = withRecommendedToys(PROFILE, NOW);
      const { selection, rotation } = toggles.reduce(withToyToggled, child);
      const times = (id) =>
        [...child.selection.toyIds, ...toggles].filter((one) => one === id).length;
      expect(selection.toyIds).toEqual(TOY_IDS.filter((id) => times(id) % 2 === 1));
      expect(rotation).toEqual({ lastShownIds: selection.toyIds.slice(0, 15), cursor: 0 });
    }),
  );
});
