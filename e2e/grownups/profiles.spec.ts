import { expect, test } from './grownup';

test('with the keyboard open, and after a phone call, the form is still there', async ({
  page,
  grownup,
}) => {
  await grownup.arrive();
  await grownup.enter('profiles');
  await grownup.tap('profile-add');
  await page.getByTestId('profile-name').fill('Ada');
  for (const state of ['hidden', 'visible']) {
    await page.evaluate((value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, state);
  }
  await grownup.enter('profiles');
  await expect(page.getByTestId('profile-name')).toHaveValue('Ada');

  await grownup.tap('avatar-11', 'profile-save');
  await expect(page.getByTestId('form-error')).toBeInViewport();

  await page.setViewportSize({ width: 360, height: 300 });
  for (const id of ['profile-name', 'profile-save'])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
});
