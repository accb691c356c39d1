const { createDealer, listMail } = require('./support/backend');
const { expect, test } = require('./support/test');

async function signInByCode(app, email) {
  await app.fillFields({ 'E-mail': email });
  await app.tapControls('E-mail me a code');
  await expect.poll(() => listMail(email)).toHaveLength(1);
  const [code] = (await listMail(email))[0].text.match(/\d{6}/);
  await app.fillFields({ '6-digit code': ` ${code} ` });
  await expect(app.getText('Needs attention')).toBeVisible();
}

test('a wrong password shows "Sign-in failed"', async ({ app }) => {
  await app.openApp();

  await app.submitCredentials({ ...(await createDealer()).installer, password: 'wrong-password' });

  await expect(app.getText('Sign-in failed')).toBeVisible();
});

test('signing in without a network shows "You\'re offline"', async ({ app }) => {
  const { installer } = await createDealer();
  await app.openApp();
  await app.setOffline(true);

  await app.submitCredentials(installer);

  await expect(app.getText("You're offline")).toBeVisible();
});

test('a forgotten password is replaced after a sign-in by code', async ({ app }) => {
  const { email } = (await createDealer()).installer;
  await app.openApp();
  await signInByCode(app, email);

  await app.tapControls('User menu', 'Change password');
  await app.fillFields({ 'New password': 'another-password' });
  await app.tapControls('Save password', 'User menu', 'Sign out');
  await app.submitCredentials({ email, password: 'another-password' });

  await expect(app.getText('All clear')).toBeVisible();
});

test('a wrong current password is shown under its field', async ({ app }) => {
  await app.signIn((await createDealer()).installer);
  await app.tapControls('User menu', 'Change password');

  await app.fillFields({
    'Current password': 'wrong-password',
    'New password': 'another-password',
  });
  await app.tapControls('Save password');

  await expect(app.getText("This isn't your current password")).toBeVisible();
});

test('an installer whom an admin adds signs in by code', async ({ app }) => {
  const { admin, domain } = await createDealer();
  await app.signIn(admin);
  await app.tapControls('User menu', 'Team', 'Add installer');
  await app.fillFields({ Name: 'New Fitter', 'E-mail': `fitter@${domain}` });
  await app.tapControls('Add to team');
  await expect(app.getControl('New Fitter')).toBeVisible();
  await app.tapControls('Go back', 'User menu', 'Sign out');

  await signInByCode(app, `fitter@${domain}`);

  await app.tapControls('User menu');
  await expect(app.getText('New Fitter')).toBeVisible();
});

test('the last admin cannot be deactivated', async ({ app }) => {
  await app.signIn((await createDealer()).admin);

  await app.tapControls('User menu', 'Team', 'Workshop Admin', 'Deactivate');
  await app.confirmDialog('Deactivate');

  await expect(app.getText(/needs one active admin/)).toBeVisible();
});

test("an installer's menu has no admin entries", async ({ app, page }) => {
  await app.signIn((await createDealer({ canAddStock: true })).installer);

  await app.tapControls('User menu');

  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    'Change password',
    'Sign out',
    'Close',
  ]);
});
