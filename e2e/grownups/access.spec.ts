import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './grownup';

/** Doubles every text size, as a phone's own setting does, without zooming the layout. */
function doubleText() {
  window.doubled ??= new Set();
  for (const rule of [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules])) {
    if (!rule.style || window.doubled.has(rule)) continue;
    window.doubled.add(rule);
    for (const name of ['fontSize', 'lineHeight']) {
      if (rule.style[name].endsWith('px'))
        rule.style[name] = `${2 * parseFloat(rule.style[name])}px`;
    }
  }
}

/** Text that sticks out of a box it is in. Running on down a scrolling page is fine. */
function clippedText() {
  const SLACK = 3;
  return [...document.querySelectorAll('[dir="auto"]:not(input)')]
    .filter((text) => {
      const range = document.createRange();
      range.selectNodeContents(text);
      // A space at the end of a line hangs outside it, unseen.
      text.style.whiteSpace = 'normal';
      const { left, right, bottom } = range.getBoundingClientRect();
      let scrolls = false;
      for (let box = text.parentElement; box && right > left; box = box.parentElement) {
        const edges = box.getBoundingClientRect();
        if (edges.width === 0 || edges.height === 0) continue;
        scrolls ||= getComputedStyle(box).overflowY === 'auto';
        if (left < edges.left - SLACK || right > edges.right + SLACK) return true;
        if (!scrolls && bottom > edges.bottom + SLACK) return true;
      }
      return false;
    })
    .map((text) => text.textContent);
}

for (const locale of ['de-DE', 'ja-JP']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 360, height: 640 } });

    test('at 200% text, no adult screen is clipped or breaks an axe rule', async ({
      page,
      grownup,
    }) => {
      const inspect = async (id) => {
        await grownup.sees(id);
        await page.evaluate(doubleText);
        expect.soft(await page.evaluate(clippedText), id).toEqual([]);
        const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
        const found = violations.map((rule) => `${rule.id}: ${rule.nodes[0].html.slice(0, 160)}`);
        expect.soft(found, id).toEqual([]);
      };

      await page.goto('/');
      await inspect('setup-hold');
      await grownup.holdUntil('setup-hold', 'profile-name');
      await grownup.tap('profile-save');
      await inspect('form-error');
      await grownup.fillProfile('Maximiliane-Theresia', 30);
      await grownup.tap('setup-plans');
      await inspect('screen-gate');
      await grownup.passGate();
      await inspect('buy-yearly');
      await grownup.tap('buy-yearly');
      await inspect('to-shelf');
      await grownup.tap('to-shelf');

      await grownup.enter();
      await inspect('screen-grownups');
      await grownup.tap('open-profiles', 'profile-add');
      await grownup.fillProfile('はるか', 14);
      await grownup.tap('profile-save');
      await inspect('profile-delete-1');
      await grownup.tap('profile-delete-0');
      await inspect('confirm');
      await grownup.tap('cancel', 'back', 'open-toys', 'select-rocket');
      await inspect('rotation-note');
      for (const name of ['language', 'sound', 'playtime', 'about']) {
        await grownup.tap('back', `open-${name}`);
        await inspect(`screen-${name}`);
      }
    });
  });
}

test('setup, the gate and the settings work by keyboard alone', async ({ page, grownup }) => {
  const use = async (id, ...keys) => {
    await grownup.sees(id);
    const focused = () => page.evaluate(() => document.activeElement.dataset.testid);
    for (let tabs = 0; tabs < 60 && (await focused()) !== id; tabs += 1)
      await page.keyboard.press('Tab');
    await expect(page.getByTestId(id)).toBeFocused();
    for (const key of keys) await page.keyboard.press(key);
  };

  await page.goto('/');
  await use('setup-hold', 'Enter');
  await use('profile-name', 'A', 'l');
  await use(`birth-year-${new Date().getFullYear() - 2}`, 'Space');
  await use('birth-month-1', 'Enter');
  await use('profile-save', 'Enter');
  await use('hold-tip-done', 'Enter');
  await expect(page.getByTestId('hold-tip')).toBeHidden();
  await use('hold-grownups', 'Enter');
  await use((await grownup.readQuestion()).right, 'Enter');

  await use('open-sound', 'Enter');
  await use('volume-narration', 'Home', 'ArrowRight', 'ArrowRight');
  await use('volume-effects', 'End', 'ArrowLeft');
  await use('back', 'Enter');
  await grownup.reads('open-sound', 'Narration 10, effects 95');

  await use('open-playtime', 'Space');
  await use('limit-switch', 'Space');
  await expect(page.getByTestId('limit-switch')).toBeChecked();
  await use('back', 'Enter');

  await use('open-profiles', 'Enter');
  await use('profile-edit-0', 'Enter');
  await use('profile-name', 'End', 'i');
  await use('back', 'Enter');
  await use('cancel', 'Escape');
  await use('profile-save', 'Enter');
  await grownup.reads('profile-edit-0', 'Ali');
  await use('back', 'Enter');

  await use('quiet', 'Space');
  await expect(page.getByTestId('quiet')).toBeChecked();
  await use('help', 'Enter');
  await grownup.sees('hold-tip');
});
