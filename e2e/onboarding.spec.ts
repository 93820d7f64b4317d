import {
  expect,
  generateCredentials,
  getButton,
  getText,
  submitCredentials,
  test,
} from './fixtures';

test('Acceptance check 1: new user onboarding', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, 'Create account', generateCredentials());
  await page.getByRole('radio', { name: 'C1' }).click();
  await getButton(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Work' }).click();
  await getButton(page, 'Start with 50 coins').click();

  await expect(getText(page, 'Start your first practice')).toBeVisible();
  await expect(page.getByLabel(/^50 coins/)).toBeVisible();
});

test('unfinished onboarding resumes after a restart', async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, 'Create account', generateCredentials());
  await expect(getText(page, 'What’s your level?')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'What’s your level?')).toBeVisible();
});
