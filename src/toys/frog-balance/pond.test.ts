import { readFileSync } from 'node:fs';

import * as fc from 'fast-check';

import { colours } from '@/constants/theme';
import de from '@/i18n/play/de.json';
import en from '@/i18n/play/en.json';
import es from '@/i18n/play/es.json';
import fr from '@/i18n/play/fr.json';
import ja from '@/i18n/play/ja.json';
import ko from '@/i18n/play/ko.json';
import pt from '@/i18n/play/pt.json';
import zh from '@/i18n/play/zh.json';
import { stageFor } from '@/toykit/stage/stage';
import { distance, offset, rectAround } from '@/utils/geometry';

import { invitationOn } from './invitation';
import { layOut, nearerSide, padCentre, placeUnder, sizeOf, SWAY_SHARE } from './layout';
import { difference, isBalanced, loadOn, onPads, play, pondOf, shownTotal, SIDES } from './pond';
import { remarkOn } from './remarks';
import { banksAndLeaves } from './scenery';
import { countOn, linesFor } from './script';
import { seatsOf } from './seats';
import { spotsOf } from './spots';
import { restingAngle, swayAt } from './tilt';
import { dayOf, LAST_VISIT, leftAs, pondAt, visitOn } from './visits';
import { frogsAt, THINGS, thingsOn } from './weights';

const SEEDED = { seed: 15, numRuns: 100 };
const AGES = [24, 36, 50];
const DAYS = Array.from({ length: 84 }, (_, day) => 20_000 + day);

const castOn = (day, age) => pondAt(visitOn(day, age, null), age);
const move = fc.record({
  type: fc.constantFrom('lift', 'letGo', 'land', 'leap', 'drop', 'put', 'put', 'put'),
  who: fc.nat(11),
  place: fc.constantFrom('left', 'left', 'right', 'right', 'water'),
});
const randomPlay = fc
  .tuple(
    fc.constantFrom(...DAYS),
    fc.constantFrom(...AGES),
    fc.array(move, { maxLength: 50, size: 'max' }),
  )
  .map(([day, age, moves]) => {
    const cast = castOn(day, age);
    const steps = [cast];
    for (const { who, type, place } of moves)
      for (const step of type === 'put' ? ['drop', 'land'] : [type])
        steps.push(play(steps.at(-1), { type: step, place, id: cast[who % cast.length].id }));
    return { day, age, cast, steps, pond: steps.at(-1) };
  });
const forAnyPlay = (check) => fc.assert(fc.property(randomPlay, check), SEEDED);

const settle = (pond) =>
  pond.reduce((now, { id }) => play(play(now, { type: 'letGo', id }), { type: 'land', id }), pond);
const put = (pond, place, ...ids) =>
  ids.reduce((now, id) => play(play(now, { type: 'drop', id, place }), { type: 'land', id }), pond);
const pondWith = (things, left, right = [], age = 50) =>
  put(put(pondOf(frogsAt(age), things), 'left', ...left), 'right', ...right);
const knows = (pond, id) => pond.find((rider) => rider.id === id).known;

describe('the balance', () => {
  test.each([
    [35, [1, 1, 1, 1, 1, 1]],
    [36, [1, 1, 1, 1, 2, 2, 3, 3]],
    [47, [1, 1, 1, 1, 2, 2, 3, 3]],
    [48, [1, 1, 1, 2, 2, 3, 4, 5]],
  ])('has these frogs at %i months', (age, weights) => expect(frogsAt(age)).toEqual(weights));

  test('loses and doubles nothing', () => {
    const named = (pond) => pond.map(({ id, weight }) => [id, weight]);
    forAnyPlay(({ cast, pond }) => {
      expect(named(pond)).toEqual(named(cast));
      expect(new Set(pond.map(({ id }) => id)).size).toBe(cast.length);
    });
  });

  test('leans to the heavier pad for every mix of weights, negative ones too', () => {
    const pads = fc.array(fc.constantFrom('left', 'right', 'water'), { minLength: 23 });
    const everything = pondOf(frogsAt(50), Object.keys(THINGS));
    const mix = pads.map((places) =>
      everything.reduce((now, { id }, index) => put(now, places[index], id), everything),
    );
    const check = (pond) => {
      const loads = { left: 0, right: 0, water: 0 };
      for (const one of pond) if (one.doing === 'sitting') loads[one.place] += one.weight;
      expect([loadOn(pond, 'left'), loadOn(pond, 'right')]).toEqual([loads.left, loads.right]);
      expect(Math.sign(restingAngle(difference(pond)))).toBe(Math.sign(loads.right - loads.left));
    };
    fc.assert(fc.property(mix, check), SEEDED);
    forAnyPlay(({ pond }) => check(pond));
    expect(restingAngle(difference(pondWith(['balloon'], ['thing-balloon'])))).toBeGreaterThan(0);
  });

  test('tips further for every extra unit, short of a soft stop', () => {
    for (let more = 1; more <= 36; more += 1) {
      expect(restingAngle(more)).toBeGreaterThan(restingAngle(more - 1));
      expect(restingAngle(-more)).toBe(-restingAngle(more));
      expect(restingAngle(more)).toBeLessThan(17);
    }
  });

  test('changes only once a frog is lifted off', () => {
    const pond = pondWith(['apple'], ['thing-apple'], ['frog-1-0', 'frog-5-0']);
    expect(play(pond, { type: 'letGo', id: 'frog-1-0' })).toBe(pond);
    expect(play(pond, { type: 'drop', id: 'frog-1-0', place: 'right' })).toBe(pond);
    expect(shownTotal(pond, 'left')).toBeNull();
    expect(shownTotal(play(pond, { type: 'lift', id: 'frog-1-0' }), 'left')).toBe(5);
  });

  test('tells one hidden weight when it levels, but never two', () => {
    const two = pondWith(['egg', 'hat'], ['thing-egg'], ['thing-hat']);
    expect(isBalanced(two)).toBe(true);
    expect(SIDES.map((side) => shownTotal(two, side))).toEqual([null, null]);
    const one = put(put(two, 'water', 'thing-hat'), 'right', 'frog-2-0');
    expect([knows(one, 'thing-egg'), knows(one, 'thing-hat')]).toEqual([true, false]);
  });
});

describe('the words', () => {
  const remark = (before, place, id, age = 50) => remarkOn(before, put(before, place, id), age);
  const said = (...change) =>
    linesFor(remark(...change), (key) => en[key]).flatMap(({ word }) => en[word] ?? []);

  test('give the sum from 36 months, and before that the number', () => {
    const pond = (age) => pondWith([], ['frog-1-0', 'frog-1-1'], ['frog-1-2'], age);
    expect(said(pond(35), 'right', 'frog-1-3', 35)).toEqual(['two', 'The same!']);
    expect(said(pond(36), 'right', 'frog-1-3', 36).join(' ')).toBe('one and one two The same!');
    const lines = linesFor(
      remark(pondWith([], ['frog-2-0', 'frog-1-0']), 'right', 'frog-3-0'),
      (key) => en[key],
    );
    expect(lines.at(-2).caption).toBe('two and one… three');
  });

  test('call the feather light, and take the balloon away', () => {
    const pond = pondWith(['feather', 'balloon'], ['frog-3-0'], ['frog-2-0']);
    expect(said(pond, 'left', 'thing-feather')).toEqual(['light']);
    expect(said(pond, 'right', 'thing-balloon')).toEqual(['It pulls up!']);
    expect(said(pond, 'left', 'thing-balloon').join(' ')).toBe('three take away one two The same!');
  });

  test('name heavy and light only when the other pad goes down', () => {
    const pond = pondWith([], ['frog-2-0']);
    expect(remark(pond, 'left', 'frog-1-0').tippedTo).toBeUndefined();
    expect(remark(pond, 'right', 'frog-1-0').tippedTo).toBeUndefined();
    expect(remark(pond, 'right', 'frog-3-0').tippedTo).toBe('right');
  });

  test('count every spot once, and name what is still to be weighed', () => {
    const lit = [];
    const pond = pondWith(['stone'], ['frog-2-0', 'thing-stone', 'frog-1-0']);
    const lines = countOn(pond, 'left', ({ id, spot }) => lit.push(`${id} ${spot}`));
    lines.forEach(({ onStart }) => onStart?.());
    expect(lines.map(({ word }) => en[word])).toEqual(['one', 'two', 'three', 'stone']);
    expect(lit).toEqual(['frog-2-0 0', 'frog-2-0 1', 'frog-1-0 0']);
  });

  test('are always true, give no hidden weight away, and exist in eight languages', () => {
    const words = new Set(Object.keys(THINGS));
    forAnyPlay(({ steps, age }) => {
      steps.slice(1).forEach((pond, index) => {
        const made = remarkOn(steps[index], pond, age);
        if (!made) return;
        const { side, sum, total, word, tippedTo } = made;
        if (total !== undefined) expect(total).toBe(shownTotal(pond, side));
        if (sum) expect(sum.reduce((all, term) => all + term)).toBe(total);
        if (word === 'the_same') expect(difference(pond)).toBe(0);
        if (tippedTo) expect(Math.sign(difference(pond))).toBe(SWAY_SHARE[tippedTo]);
        for (const line of [...linesFor(made, String), ...countOn(pond, side, () => undefined)])
          if (line.word) words.add(line.word);
      });
    });
    for (const language of [en, pt, es, fr, de, zh, ko, ja])
      expect([...words].filter((word) => !language[word])).toEqual([]);
  });
});

describe('from day to day', () => {
  test('a few things come out, among them a bigger one that is lighter than a smaller', () => {
    for (const age of AGES)
      for (const day of DAYS) {
        const things = thingsOn(day, age);
        const [big, small] = things.map((name) => THINGS[name]);
        expect(new Set(things).size).toBe(age < 48 ? 3 : 4);
        expect(things.includes('balloon')).toBe(age >= 48);
        expect(big.size).toBeGreaterThan(small.size);
        expect(big.weight).toBeLessThan(small.weight);
        expect(things.filter((name) => thingsOn(day + 1, age).includes(name))).toEqual(
          age < 48 ? [] : ['balloon'],
        );
      }
    expect(new Set(DAYS.flatMap((day) => thingsOn(day, 50)))).toEqual(new Set(Object.keys(THINGS)));
  });

  test('the first visit is empty, and the same day is as it was left', () => {
    forAnyPlay(({ day, age, cast, pond }) => {
      expect(onPads(cast)).toEqual([]);
      const stored = JSON.stringify(leftAs(visitOn(day, age, null), settle(pond)));
      const again = pondAt(visitOn(day, age, LAST_VISIT.read(JSON.parse(stored), 1)), age);
      const seen = (riders) => onPads(riders).map(({ id, place, known }) => [id, place, known]);
      expect(seen(again)).toEqual(seen(settle(pond)));
    });
  });

  test('the best is the most ever balanced, and the next day goes a little beyond it', () => {
    const first = visitOn(DAYS[0], 50, null);
    const level = leftAs(first, pondWith(first.things, ['frog-3-0'], ['frog-2-0', 'frog-1-0']));
    const last = leftAs(level, pondWith(first.things, ['frog-5-0']));
    expect(last.best).toBe(3);
    for (const day of DAYS.slice(1)) {
      const pond = pondAt(visitOn(day, 50, last), 50);
      expect([4, 5]).toContain(Math.abs(difference(pond)));
      expect(new Set(onPads(pond).map(({ place }) => place)).size).toBe(1);
    }
  });

  test.each(AGES)('every invitation at %i months can be balanced with the frogs left', (age) => {
    const visitors = new Set();
    for (let best = 0; best <= 18; best += 1)
      for (const day of DAYS.slice(0, 12)) {
        const { ids, weight, visitor } = invitationOn(day, age, best);
        const sums = pondOf(frogsAt(age), [])
          .filter(({ id }) => !ids.includes(id))
          .reduce((all, frog) => [...all, ...all.map((sum) => sum + frog.weight)], [0]);
        expect(sums).toContain(weight);
        expect(weight).toBeLessThanOrEqual(best + 2);
        if (best < 6) expect(weight).toBeGreaterThan(best);
        visitors.add(visitor);
      }
    expect(visitors).toEqual(new Set([undefined, 'mouse', 'bird', 'crab', 'turtle']));
  });

  test('a day ends at local midnight, and a damaged record is a first visit', () => {
    expect(dayOf(new Date(2027, 2, 28, 23, 59))).toBe(dayOf(new Date(2027, 2, 28, 0, 0)));
    expect(dayOf(new Date(2027, 2, 29, 0, 0))).toBe(dayOf(new Date(2027, 2, 28, 12)) + 1);
    expect(LAST_VISIT.read({ ...visitOn(1, 24, null), things: ['piano'] }, 1)).toBeNull();
  });
});

test('the spot that lights up is one that is drawn, and each weight has its own colour', () => {
  const skins = [1, 2, 3, 4, 5].map((weight) => {
    const drawing = readFileSync(
      `tools/art/drawings/frog_balance/frog_${weight}_ahead.svg`,
      'utf8',
    );
    const drawn = [
      ...drawing.match(/class="ink" fill="ink">.*/)[0].matchAll(/cx="(.*?)" cy="(.*?)"/g),
    ];
    expect(spotsOf({ kind: 'frog', weight }, { width: 100, height: 96 })).toEqual(
      drawn.map(([, x, y]) => ({ x: expect.closeTo(+x, 1), y: expect.closeTo(+y, 1) })),
    );
    return drawing.match(/<g fill="(\w+)"><circle cx="33"/)[1];
  });
  expect(new Set(skins).size).toBe(5);
});

describe.each([
  [360, 640],
  [360, 779],
  [445, 640],
  [720, 480],
  [720, 500],
  [853, 480],
])('on a %i×%i stage', (width, height) => {
  const safe = { x: 0, y: 0, width, height };
  const stage = stageFor({ width, height, wide: width > height, unit: 1, safe });
  const shown = (cast, pond) => {
    const layout = layOut(stage, cast);
    const sway = swayAt(restingAngle(difference(pond)), layout.arm);
    return seatsOf(pond, layout).map((seat, index) => {
      const share = SWAY_SHARE[pond[index].place];
      return { ...seat, ...offset(seat, sway.x * share, sway.y * share), rider: pond[index] };
    });
  };

  test("every rider is in view, and nothing hides a frog's spots", () => {
    const check = (cast, pond) => {
      const seats = shown(cast, pond);
      const faults = seats.flatMap((seat) => {
        const box = rectAround(seat, seat.width, seat.height);
        const others = seats.filter((other) => other !== seat);
        // A drawing is round, and one with a low perch is bare above it.
        const top = ({ y, height, rider }) =>
          y + height * (0.34 - (THINGS[rider.kind]?.perch ?? 1));
        const covers = (other, point) =>
          other.depth > seat.depth &&
          point.y > top(other) &&
          Math.hypot((point.x - other.x) / other.width, (point.y - other.y) / other.height) < 0.45;
        const spots = seat.rider.kind === 'frog' ? spotsOf(seat.rider, seat) : [];
        return Object.entries({
          'off the side': Math.min(box.x, width - box.x - box.width) < -4,
          'under the caption': box.y < 60,
          'on the bottom edge': box.y + box.height > height - 16,
          'too close to another': others.some((other) => distance(seat, other) < 24),
          hidden: spots.some(({ x, y }) => others.some((one) => covers(one, offset(box, x, y)))),
        }).flatMap(([fault, found]) =>
          found ? `${seat.rider.id} is ${fault} among ${onPads(pond).map(({ id }) => id)}` : [],
        );
      });
      expect(faults).toEqual([]);
    };
    forAnyPlay(({ cast, pond }) => check(cast, settle(pond)));
    for (const age of AGES)
      for (const cast of DAYS.map((day) => castOn(day, age)))
        check(cast, put(cast, 'left', ...cast.map(({ id }) => id)));
  });

  test('at two, three frogs are nearer each pad, and they make two pyramids well apart', () => {
    const cast = castOn(DAYS[0], 24);
    const layout = layOut(stage, cast);
    const pond = cast
      .filter(({ kind }) => kind === 'frog')
      .reduce((now, { id }) => put(now, nearerSide(layout.homes[id], layout), id), cast);
    const [left, right] = SIDES.map((side) =>
      shown(cast, pond).filter(({ rider }) => rider.place === side),
    );
    expect([left.length, right.length]).toEqual([3, 3]);
    expect(new Set(left.map(({ y }) => y)).size).toBe(2);
    const gap = Math.min(...right.map(({ x }) => x)) - Math.max(...left.map(({ x }) => x));
    expect(gap).toBeGreaterThan(1.8 * sizeOf(cast[0], layout.frogSize).width);
  });

  test('what is let go on any drawn water swims, and on the lowest pad it lands', () => {
    const cast = castOn(DAYS[0], 50);
    const layout = layOut(stage, cast);
    const water = banksAndLeaves(stage, layout, cast).find(
      ({ colour }) => colour === colours.water,
    );
    for (const [, x, y] of water.path.matchAll(/[ML](\S+) ([\d.-]+)/g))
      expect(placeUnder({ x: +x, y: +y }, layout)).toBe('water');
    const lowest = offset(padCentre(layout, 'left'), 0, swayAt(17, layout.arm).y + 24);
    expect(placeUnder(lowest, layout)).toBe('left');
  });
});
