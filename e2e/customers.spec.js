const { buildCustomer, createDealer, listMail } = require('./support/backend');
const { expect, test } = require('./support/test');

let dealer;

test.beforeEach(async ({ app }) => {
  dealer = await createDealer({ customers: [buildCustomer()] });
  await app.signIn(dealer.admin);
  await app.tapControls('Accounts');
});

test('a new customer is listed with their invite sent', async ({ app }) => {
  await app.createCustomer();

  await app.tapControls('Go back');

  await expect(app.getControl('Hilltop Dairy')).toContainText('Invite sent');
});

test('a mobile typed the local way is stored as E.164', async ({ app }) => {
  await app.createCustomer({ mobile: '090000 00104' });

  expect((await dealer.fetchRecord('/customers?search=Hilltop')).items).toMatchObject([
    { mobile: '+919000000104' },
  ]);
});

test('a duplicate e-mail offers to open the existing customer', async ({ app }) => {
  await app.tapControls('New customer');
  await app.fillCustomer({ email: 'Fleet@Lakeside.example' });
  await app.tapControls('Save customer');
  await expect(app.getText('Customer already exists')).toBeVisible();

  await app.tapControls('Open');

  await expect(app.getControl('fleet@lakeside.example')).toBeVisible();
});

test('the invitation to a corrected e-mail works to its end', async ({ app, page, context }) => {
  const email = `fleet@${dealer.domain}`;
  await app.tapControls('Lakeside Logistics', 'Edit customer');
  await app.fillFields({ 'E-mail': email });
  await app.tapControls('Save customer');
  await expect.poll(() => listMail(email)).toHaveLength(1);

  const customerPage = await context.newPage();
  await customerPage.goto((await listMail(email))[0].text.match(/http\S+/)[0]);
  await customerPage.getByLabel('Password').fill('customer-password');
  await customerPage.getByRole('button').click();
  await expect(customerPage.getByRole('heading')).toHaveText('Your password is set');
  await customerPage.close();

  await page.reload();
  await app.tapControls('Accounts');
  await expect(app.getText('Invite accepted')).toBeVisible();
});

test('Resend mails another invitation', async ({ app }) => {
  const email = `fleet@${dealer.domain}`;
  await app.createCustomer({ email });

  await app.tapControls('Resend');

  await expect.poll(() => listMail(email)).toHaveLength(2);
});

test('a deactivated customer gets no vehicles until they are reactivated', async ({ app }) => {
  await app.tapControls('Lakeside Logistics', 'More actions', 'Deactivate');
  await app.confirmDialog('Deactivate');
  await expect(app.getControl('Add Vehicle')).toBeHidden();
  await expect(app.getText('Deactivated')).toBeVisible();

  await app.tapControls('More actions', 'Reactivate');

  await expect(app.getControl('Add Vehicle')).toBeVisible();
});

test('Add Vehicle refuses a deactivated customer who is reached as a duplicate', async ({
  app,
}) => {
  const [{ id, email }] = (await dealer.fetchRecord('/customers')).items;
  await dealer.sendRequest('POST', `/customers/${id}/deactivate`);
  await app.tapControls('Go back', 'Add Vehicle', 'New customer');
  await app.fillCustomer({ email });

  await app.tapControls('Save customer', 'Open');

  await expect(app.getText(/The customer is deactivated/)).toBeVisible();
});

test('a deleted customer leaves the list', async ({ app }) => {
  await app.tapControls('Lakeside Logistics', 'More actions', 'Delete customer');

  await app.confirmDialog('Delete');

  await expect(app.getText('No customers yet')).toBeVisible();
});

test("the Activity Log opens an entry's record", async ({ app }) => {
  await app.tapControls(
    'Go back',
    'User menu',
    'Activity Log',
    'Any date',
    'Today',
    'Added customer Lakeside Logistics',
  );

  await expect(app.getControl('fleet@lakeside.example')).toBeVisible();
});

test('the Activity Log filters by installer', async ({ app }) => {
  await app.tapControls(
    'Go back',
    'User menu',
    'Activity Log',
    'All installers',
    'Field Installer',
  );

  await expect(app.getText('No activity matches')).toBeVisible();
});
