import { seedUser } from '../../dev/seed/seedDocuments';
import { getButton, getTextbox, getVisibleText, openApp, submitSignIn } from '../support/appDriver';
import { startFaultProxy } from '../support/faultProxy';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('auth', async ({ page, t, profile, captureScreen }) => {
  const user = await seedUser({ profile });
  await openApp(page);
  await getButton(page, t('auth.signIn')).waitFor();
  await captureScreen('sign-in');

  await submitSignIn(page, { ...user, password: 'wrong-password' });
  await getVisibleText(page, t('errors.invalidCredentials')).waitFor();
  await captureScreen('sign-in-refused');

  await getButton(page, t('auth.createAccount.link')).tap();
  await getButton(page, t('auth.createAccount.submit')).tap();
  await captureScreen('create-account-invalid');
  await getButton(page, t('common.back')).tap();

  await getButton(page, t('auth.resetPassword.link')).tap();
  await captureScreen('reset-password');
  await getButton(page, t('auth.resetPassword.submit')).tap();
  await getVisibleText(page, t('auth.resetPassword.sentTitle')).waitFor();
  await captureScreen('reset-password-sent');
  await getButton(page, t('auth.resetPassword.backToSignIn')).tap();

  await submitSignIn(page, user);
  await getButton(page, t('auth.bandSetup.create')).waitFor();
  await captureScreen('create-band');
  await page.getByRole('radio', { name: t('auth.bandSetup.joinMode') }).tap();
  await getTextbox(page, t('auth.bandSetup.code')).fill('AB10');
  await getButton(page, t('auth.bandSetup.join')).tap();
  await captureScreen('join-band-invalid');
});

defineScreenshots('auth-membership', async ({ page, t, captureScreen }) => {
  const proxy = await startFaultProxy();
  page.on('close', proxy.stopProxy);
  proxy.dropTraffic();
  await openApp(page, { ports: { firestore: proxy.ports.firestore } });
  await submitSignIn(page, await seedUser());
  await getVisibleText(page, t('auth.membershipCheck.title')).waitFor();
  await captureScreen('checking');

  proxy.resetConnections();
  await getVisibleText(page, t('auth.membershipCheck.offlineMessage')).waitFor();
  await captureScreen('offline');
});
