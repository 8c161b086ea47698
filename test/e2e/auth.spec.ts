import {waitForSignInCode} from '../helpers/mailbox';
import {createTestUser, generateDocumentId} from '../helpers/seed';
import {expect, test} from './fixtures';

test('the one-time code in the e-mail signs the user in', async ({app}) => {
  const {email} = await createTestUser();
  await app.open();
  await app.getTab('One-time code').click();
  await app.getField('E-mail').fill(email);
  await app.getButton('Send code').click();

  await app.getField('Code').pressSequentially(await waitForSignInCode(email));

  await expect(app.getHeading('Hello, Asha')).toBeVisible();
});

test('sign-up leads through profile setup to Home', async ({app}) => {
  await app.open();
  await app.getButton('Create an account').click();
  await app.getField('E-mail').fill(`${generateDocumentId()}@example.com`);
  await app.getField('Password').fill('test-password');
  await app.getButton('Create account').click();

  await app.getField('Full name').fill('Mei Tan');
  await app.getField('Phone').fill('+1 (217) 555-0199');
  await app.getField('Street address').fill('4 Mill Lane');
  await app.getField('City').fill('Decatur');
  await app.getField('Postcode').fill('62521');
  await app.getButton('Save and continue').click();

  await expect(app.getHeading('Hello, Mei')).toBeVisible();
});
