import { spellings } from '@/i18n/spellings';

import { poseAt } from './acts';
import { roleOf } from './cast';

const words = [...new Set(Object.values(spellings).flatMap((one) => one.map((w) => w.word)))];

it('gives every word a role', () => {
  expect(() => words.forEach(roleOf)).not.toThrow();
});

it('lets an animal make its own sound', () => {
  expect(roleOf('cow')).toMatchObject({ scene: 'meadow', sound: 'cow' });
  expect(roleOf('bus')).toMatchObject({ scene: 'road', sound: 'horn' });
});

it.each([...new Set(words.map((word) => roleOf(word).act))])(
  '%s moves the picture, and starts and ends without a jump',
  (act) => {
    const still = poseAt(act, 0);
    expect(poseAt(act, 0.3)).not.toEqual(still);
    [0.0001, 0.9999].forEach((time) => {
      const { turn, ...rest } = poseAt(act, time);
      expect(Math.cos((turn * Math.PI) / 180)).toBeCloseTo(1);
      Object.entries(rest).forEach(([part, value]) => expect(value).toBeCloseTo(still[part], 0));
    });
  },
);
