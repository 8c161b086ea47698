import {adminAuth} from '../helpers/admin';
import {waitForSignInCode} from '../helpers/mailbox';
import {createTestUser} from '../helpers/seed';
import {expect, test} from './fixtures';

test('sign in', async ({app, context, t, captureScreen}) => {
  await app.open();
  await app.getField(t('auth.email')).fill('nobody@example.com');
  await app.getField(t('auth.password')).fill('incorrect-password');
  await captureScreen('sign-in');

  await app.getButton(t('auth.signIn.submit')).click();
  await expect(app.getText(t('errors.wrong_password'))).toBeVisible();
  await captureScreen('sign-in-wrong-password');

  await app.getField(t('auth.password')).fill('another-password');
  await context.setOffline(true);
  await expect(app.getText(t('common.offline.title'))).toBeVisible();
  await app.getButton(t('auth.signIn.submit')).click();
  await expect(app.getText(t('errors.offline'))).toBeInViewport({ratio: 1});
  await app.getButton(t('common.retry')).hover();
  await captureScreen('sign-in-offline');
});

test('expired session', async ({app, page, user, t, captureScreen}) => {
  await app.open(user);
  await expect(app.getHeading(t('assets.empty.title'))).toBeVisible();
  await adminAuth.updateUser(user.id, {disabled: true});
  await page.reload();
  await expect(app.getText(t('errors.session_expired'))).toBeVisible();
  await captureScreen('sign-in-session-expired');
});

test('sign up and password reset', async ({app, user, t, captureScreen}) => {
  await app.open();
  await app.getField(t('auth.email')).fill(user.email);
  await app.getButton(t('auth.signIn.signUp')).click();
  await expect(app.getButton(t('profile.legal.termsUrl'))).toBeVisible();
  await captureScreen('sign-up', {includeEnd: true});

  await app.getField(t('auth.password')).fill('short');
  await app.getButton(t('auth.signUp.submit')).click();
  await expect(app.getText(t('validation.password_too_short'))).toBeVisible();
  await captureScreen('sign-up-weak-password');

  await app.getField(t('auth.password')).fill(user.password);
  await app.getButton(t('auth.signUp.submit')).click();
  await expect(app.getText(t('errors.email_in_use'))).toBeVisible();
  await captureScreen('sign-up-address-in-use');

  await app.getButton(t('common.back')).click();
  await app.getButton(t('auth.signIn.forgotPassword')).click();
  await expect(app.getHeading(t('auth.reset.title'))).toBeVisible();
  await captureScreen('password-reset');

  await app.getButton(t('auth.reset.submit')).click();
  await expect(app.getHeading(t('auth.reset.sentTitle'))).toBeVisible();
  await captureScreen('password-reset-sent');
});

test('code errors', async ({app, page, user, t, captureScreen}) => {
  await app.open();
  await app.getTab(t('auth.signIn.methods.code')).click();
  await app.getField(t('auth.email')).fill(user.email);
  await app.getButton(t('auth.signIn.enterCode')).click();
  for (const code of ['111111', '222222', '333333', '482915']) {
    await app.getField(t('auth.code.label')).fill(code);
    await expect(app.getText(t('errors.invalid_code'))).toBeVisible();
  }
  await captureScreen('code-wrong');

  await app.getButton(t('auth.code.submit')).click();
  await expect(app.getText(t('auth.code.tooManyAttempts'))).toBeVisible();
  await captureScreen('code-too-many-attempts');

  const error = {status: 'UNAVAILABLE', details: {errorCode: 'mail_failed'}};
  await page.route('**/requestCode', route => route.fulfill({status: 503, json: {error}}));
  await app.getButton(t('common.back')).click();
  await app.getButton(t('auth.signIn.sendCode')).click();
  await expect(app.getText(t('errors.mail_failed'))).toBeInViewport({ratio: 1});
  await app.getButton(t('common.retry')).hover();
  await captureScreen('code-not-sent');
});

test('code sign-in that removes the password', async ({app, t, captureScreen}) => {
  const {email} = await createTestUser({emailVerified: false});
  await app.open();
  await app.getTab(t('auth.signIn.methods.code')).click();
  await app.getField(t('auth.email')).fill(email);
  await app.getButton(t('auth.signIn.sendCode')).click();
  await app.getField(t('auth.code.label')).fill('482');
  await captureScreen('code-entry');

  await app.getField(t('auth.code.label')).fill(await waitForSignInCode(email));
  await expect(app.getHeading(t('auth.passwordRemoved.title'))).toBeVisible();
  await captureScreen('password-removed');
});
