import { expect, test } from '../support/test';

test('the cow is led into the barn and fed', async ({ page, hands, ears, openToy }) => {
  await openToy('farm');
  await hands.drag('piece-cow', 'piece-door-barn');
  await expect(page.getByTestId('place-barn')).toBeVisible();
  await hands.drag('piece-hay', 'piece-rabbit');
  await expect.poll(ears.heard).toContain('voices/en/yummy');
  await expect(page.getByTestId('piece-cow')).toBeVisible();
});
