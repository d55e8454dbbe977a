import { expect, test } from './grownup';

test('check 2: a child of 30 months is recommended the letter and balance toys', async ({
  page,
  grownup,
}) => {
  await grownup.arrive({ ageMonths: 14 });
  await grownup.enter('toys');
  await grownup.sees('recommended-farm');
  await expect(page.getByTestId('recommended-frog-balance')).toBeHidden();

  await grownup.tap('back', 'open-profiles', 'profile-add');
  await grownup.fillProfile('Noah', 30);
  await grownup.tap('profile-save', 'back', 'open-toys', 'toys-for-1');
  for (const toy of ['letter-sounds', 'words', 'frog-balance']) {
    await grownup.sees(`recommended-${toy}`);
    await expect(page.getByTestId(`select-${toy}`)).toBeChecked();
  }

  await grownup.tap('select-rocket');
  await grownup.reads('selected-count', '16');
  await grownup.reads('rotation-note', 'take turns');
  await grownup.tap('reset-selection');
  await grownup.reads('selected-count', '15');
  await expect(page.getByTestId('rotation-note')).toBeHidden();
});

test('the form names each mistake, keeps what was typed and takes odd names as text', async ({
  page,
  grownup,
}) => {
  await page.clock.setFixedTime(new Date(2027, 5, 15));
  await grownup.arrive();
  await grownup.enter('profiles');
  await grownup.tap('profile-add');
  const name = page.getByTestId('profile-name');

  for (const [typed, choices, cause] of [
    ['   ', [], 'Enter a name'],
    ['a'.repeat(21), [], 'up to 20 characters'],
    ['Zoë', [], 'Choose both'],
    ['Zoë', ['birth-year-2027', 'birth-month-7'], 'in the future'],
    ['Zoë', ['birth-year-2018', 'birth-month-6'], 'up to 8 years'],
  ]) {
    await name.fill(typed);
    await grownup.tap(...choices, 'profile-save');
    await grownup.reads('form-error', cause);
    await expect(page.getByTestId('form-error')).toBeInViewport();
    await expect(name).toHaveValue(typed);
  }

  await grownup.tap('back', 'cancel');
  await expect(name).toHaveValue('Zoë');
  await grownup.tap('birth-month-7', 'profile-save');

  for (const odd of ['<b>%{x}</b> $&', '🐸'.repeat(20), 'محمد', '王小明']) {
    await grownup.tap('profile-edit-1');
    await name.fill(` ${odd} `);
    await grownup.tap('profile-save');
    await grownup.reads('profile-edit-1', odd);
  }

  await grownup.tap('profile-edit-1');
  await name.fill('Never saved');
  await grownup.tap('back', 'confirm');
  await grownup.reads('profile-edit-1', '王小明');
});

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

  await page.setViewportSize({ width: 360, height: 300 });
  for (const id of ['profile-name', 'profile-save'])
    await expect(page.getByTestId(id)).toBeInViewport({ ratio: 1 });
});

test('twenty profiles are the most, and deleting one makes room', async ({ page, grownup }) => {
  await grownup.arrive({ siblings: Array.from({ length: 19 }, (_, place) => `Child ${place}`) });
  await grownup.enter('profiles');
  await grownup.reads('profiles-full', 'room for 20');
  await expect(page.getByTestId('profile-add')).toBeHidden();
  await grownup.tap('profile-delete-19', 'confirm');
  await grownup.sees('profile-add');
});

test('deleting asks first, hands the shelf on, and spares the last profile', async ({
  page,
  grownup,
}) => {
  await grownup.arrive({ siblings: ['Noah'] });
  await grownup.enter('profiles');
  await grownup.tap('profile-delete-0', 'cancel');
  await grownup.reads('profile-edit-0', 'Mia');
  await grownup.tap('profile-delete-0', 'confirm');
  await grownup.reads('profile-edit-0', 'Noah');
  await expect(page.getByTestId('profile-delete-0')).toBeHidden();
  await grownup.tap('back', 'back');
  await grownup.reads('screen-home', 'Noah');
});
