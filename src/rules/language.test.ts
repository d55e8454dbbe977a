import { matchLanguage } from './language';

it('takes the first supported language in the device’s list, or English', () => {
  expect([['it', null, 'de', 'fr'], ['it'], []].map(matchLanguage)).toEqual(['de', 'en', 'en']);
});
