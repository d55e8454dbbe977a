import * as fc from 'fast-check';

import { checkDraft, nameProblem, tidyName } from './profile';

const NOW = new Date(2027, 5, 15);
const MIA = { name: 'Mia', birthYear: 2025, birthMonth: 3, avatarId: 'avatar_0' };
const check = (changes, saved) => checkDraft({ ...MIA, ...changes }, NOW, saved);

it.each([
  ['  Mia ', 'Mia'],
  ['Zoe\u0308', 'Zoë'],
  ['\u1112\u1161\u11AB', '한'],
  ['Ana\nSofía', 'Ana Sofía'],
  ['🐸'.repeat(20), '🐸'.repeat(20)],
  ['e\u0301'.repeat(20), 'é'.repeat(20)],
  ['<b>%{name}</b>', '<b>%{name}</b>'],
])('saves the name %j as %j', (typed, name) => {
  expect(check({ name: typed })).toEqual({ details: { ...MIA, name } });
});

it.each(['', ' \t\n', '\u3000', '\u200B\u200D', '\u3164', '\u2800', '\u202E', '\uFE0F', '\u00AD'])(
  'treats %j as no name',
  (name) => {
    expect(check({ name })).toEqual({ problems: ['nameEmpty'] });
  },
);

it('never calls 20 code points too long, and accepts a name again once stored', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 30, size: 'max' }), (name) => {
      const { details, problems } = check({ name });
      if (problems)
        return expect(problems).toEqual([
          [...tidyName(name)].length > 20 ? 'nameTooLong' : 'nameEmpty',
        ]);
      expect(check(details)).toEqual({ details });
    }),
  );
});

it.each([
  [2027, 6, undefined],
  [2027, 7, ['birthInFuture']],
  [2018, 7, undefined],
  [2018, 6, ['tooOld']],
  [null, 6, ['birthMissing']],
  [2025, null, ['birthMissing']],
  [2025, 13, ['birthMissing']],
  [NaN, 1, ['birthMissing']],
])('in June 2027, a birth in %s-%s gives %j', (birthYear, birthMonth, problems) => {
  expect(check({ birthYear, birthMonth }).problems).toEqual(problems);
});

it('names every problem at once', () => {
  expect(check({ name: 'x'.repeat(21), birthYear: 2030 }).problems).toEqual([
    'nameTooLong',
    'birthInFuture',
  ]);
});

it('lets a child who has grown past eight be renamed, but not be made older', () => {
  const saved = { birthYear: 2016, birthMonth: 1 };
  expect(check({ ...saved, name: 'Max' }, saved).details.name).toBe('Max');
  expect(check({ ...saved, birthYear: 2015 }, saved).problems).toEqual(['tooOld']);
});

it.each(['👨‍👩‍👧‍👦', '👩🏽‍🚀', '❤️', '🇧🇷', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣', 'ก้', 'कि', 'e\u0301', '\u1112\u1161\u11AB'])(
  'counts %s as the one character that it looks like',
  (seen) => {
    expect([20, 21].map((times) => nameProblem(seen.repeat(times)))).toEqual([null, 'nameTooLong']);
  },
);

it('refuses a letter under a pile of accents', () => {
  expect(nameProblem('a' + '\u0301'.repeat(500))).toBe('nameTooLong');
});
