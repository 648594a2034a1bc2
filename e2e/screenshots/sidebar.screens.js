import { expect, test } from '@playwright/test';
import { createDemoTeam } from '../support/api';
import { captureScreen, getButton, openApp } from '../support/app';

for (const role of ['owner', 'principal', 'staff']) {
  test(`sidebar of the ${role}`, async ({ page }) => {
    await openApp(page, (await createDemoTeam())[role]);
    await getButton(page, 'Open menu').click();
    await expect(getButton(page, 'Sign out')).toBeInViewport({ ratio: 1 });
    await captureScreen(page, `sidebar-${role}`);
  });
}
