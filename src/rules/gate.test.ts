import * as fc from 'fast-check';

import { afterWrongAnswer, lockSecondsLeft, makeQuestion, rightAnswer, UNLOCKED } from './gate';

const NOW = new Date(2027, 0, 15, 12);
const LOCKED = [1, 2, 3].reduce((lock) => afterWrongAnswer(lock, NOW), UNLOCKED);
const chanceFrom = (numbers) => () => numbers.next().value / 1000;
const chances = fc.infiniteStream(fc.noBias(fc.nat(999))).map(chanceFrom);

it('asks a times-table question with four different answers, never the same twice running', () => {
  fc.assert(
    fc.property(chances, (chance) => {
      const first = makeQuestion(chance, null);
      const { factors, answers } = makeQuestion(chance, first);
      expect(factors.every((factor) => factor >= 2 && factor <= 9)).toBe(true);
      expect(factors[0] * factors[1]).not.toBe(rightAnswer(first));
      expect(answers).toContain(factors[0] * factors[1]);
      expect(new Set(answers.filter((answer) => answer > 0 && answer <= 100)).size).toBe(4);
    }),
  );
});

it('favours no place for the right answer', () => {
  const [chance] = fc.sample(chances, 1);
  const questions = Array.from({ length: 2000 }, () => makeQuestion(chance, null));
  for (const place of [0, 1, 2, 3]) {
    const right = questions.filter((question) => question.answers[place] === rightAnswer(question));
    expect(right.length / questions.length).toBeCloseTo(0.25, 1);
  }
});

it('never puts the right answer in the place just tried', () => {
  fc.assert(
    fc.property(chances, fc.nat(3), (chance, tried) => {
      const question = makeQuestion(chance, null, tried);
      expect(question.answers).toHaveLength(4);
      expect(question.answers[tried]).not.toBe(rightAnswer(question));
    }),
  );
});

it('locks for 30 s at the third wrong answer', () => {
  expect(lockSecondsLeft(afterWrongAnswer(afterWrongAnswer(UNLOCKED, NOW), NOW))).toBe(0);
  expect(lockSecondsLeft(LOCKED)).toBe(30);
});
