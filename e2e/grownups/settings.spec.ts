import { expect, test } from './grownup';

test.describe('on a German device', () => {
  test.use({ locale: 'de-AT' });

  test('check 9: toys speak Korean while menus and toy names stay German', async ({
    page,
    hands,
    ears,
    grownup,
  }) => {
    await grownup.arrive({ toys: ['farm'] });
    await grownup.enter('language');
    await expect(page.getByTestId('language-de')).toBeChecked();
    await grownup.tap('language-ko', 'back');
    await grownup.reads('screen-grownups', 'Für Eltern');
    await grownup.reads('open-language', 'Koreanisch');
    await grownup.tap('back');
    await grownup.reads('screen-home', 'Bauernhof');

    await hands.tap('toy-farm');
    await hands.tap('piece-cow');
    await expect(page.getByTestId('caption')).toHaveText(/[가-힣]/);
    await expect.poll(ears.heard).toContain('voices/ko/cow');
  });
});

test('sliders follow taps and drags, play a sample, and are silent at 0', async ({
  page,
  hands,
  ears,
  grownup,
}) => {
  await grownup.arrive();
  await grownup.enter('sound');
  const along = async (id, share) => {
    const { x, y, width, height } = await page.getByTestId(id).boundingBox();
    return { x: x + 2 + share * (width - 4), y: y + height / 2 };
  };
  const shows = (id, value) => expect(page.getByTestId(id)).toHaveAttribute('aria-valuenow', value);

  await hands.tap(await along('volume-narration', 0));
  await shows('volume-narration', '0');
  await hands.tap(await along('volume-effects', 1));
  await shows('volume-effects', '100');
  await expect.poll(ears.heardWithTaps).toEqual(['sounds/croak_2']);

  await hands.drag(await along('volume-narration', 0.1), await along('volume-narration', 0.5));
  await shows('volume-narration', '50');
  await expect.poll(() => ears.volumeOf('voices/en/hello')).toBe(0.5);

  await grownup.tap('music-switch');
  await expect.poll(ears.sounding).toContain('music/room');
  await grownup.tap('back');
  await expect.poll(ears.sounding).toEqual([]);
  await page.reload();
  await grownup.enter();
  await grownup.reads('open-sound', 'Narration 50, effects 100');
});

test('a damaged record and a failed save are both shown', async ({ page, grownup }) => {
  await grownup.arrive({ records: { 'profile/broken': { profile: 'unreadable' } } });
  await grownup.enter();
  await grownup.reads('read-failed', 'set aside');

  await page.evaluate(() => {
    window.realSetItem = Storage.prototype.setItem;
    Storage.prototype.setItem = () => {
      throw new Error('full');
    };
  });
  await grownup.tap('open-toys', 'select-rocket');
  await expect(page.getByTestId('save-failed')).toBeInViewport();
  await page.evaluate(() => void (Storage.prototype.setItem = window.realSetItem));
  await expect(page.getByTestId('save-failed')).toBeHidden();
});
