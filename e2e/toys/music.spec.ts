import { expect, test } from '../support/test';

test('a slide plays each bar, and the bird sings the last notes back', async ({
  hands,
  ears,
  openToy,
}) => {
  const heard = (kind) => async () => (await ears.heard()).filter((clip) => clip.includes(kind));
  await openToy('music');
  await hands.drag('piece-bar-1', 'piece-bar-5');
  await expect.poll(heard('note')).toEqual([1, 2, 3, 4, 5].map((note) => `sounds/note_${note}`));
  await expect.poll(heard('chirp')).toEqual([2, 3, 4, 5].map((note) => `sounds/chirp_${note}`));
});
