import { expect, test } from './support/fixtures';
import { submitLogin, submitRegistration } from './support/flows';
import { generateEmail } from './support/Server';

test('registering a new address signs in', async ({ app }) => {
  await submitRegistration(app, generateEmail());

  await expect(app.getControl('heading', 'Schedule')).toBeVisible();
  await app.tapTab('More');
  await expect(app.getButton(/Maria Ivanova/)).toBeVisible();
});

test('a guest who taps Book returns to that session after signing in', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('session', { description: 'Serve receive drills.' });
  await app.openAsGuest();
  await app.tapButton(/12 of 12 free/);
  await app.tapButton('Book');

  await submitLogin(app, member.email);

  await expect(app.getText('Serve receive drills.')).toBeVisible();
});

test('a password reset with the e-mailed code sets the new password', async ({ app, server }) => {
  const member = await server.createMember();
  await app.openAsGuest('/passes');
  await app.tapButton('Sign in');
  await app.fillField('E-mail', member.email);
  await app.tapButton('Forgot your password?');
  await app.tapButton('Send code');

  await app.fillField('Code', await server.readEmailedCode(member.email));
  await app.fillField('New password', 'another-password');
  await app.tapButton('Save and sign in');

  await expect(app.getControl('heading', 'Schedule')).toBeVisible();
  expect(await server.requestCredentials({ ...member, password: 'another-password' })).toMatchObject({
    memberId: member.id,
  });
});

test('a rejected access token is refreshed without the player noticing', async ({ app, server }) => {
  const member = await server.createMember();
  await server.createRow('pass', { member });
  await server.injectFault({ method: 'GET', path: '/passes', status: 401 });

  await app.openAsMember(member, '/passes');

  await expect(app.getButton(/8 of 8 sessions left/)).toBeVisible();
});

test('nothing of a member remains after they sign out and another signs in', async ({ app, server }) => {
  const firstMember = await server.createMember({ name: 'Anna Kuznetsova' });
  const secondMember = await server.createMember({ name: 'Boris Volkov' });
  await server.createRow('booking', { member: firstMember });
  await server.injectFault({ method: 'GET', path: '/passes', delaySeconds: 4 });
  await app.openAsMember(firstMember, '/profile');
  await app.waitUntilCached('Kuznetsova');

  await app.tapButton('Sign out');
  await app.tapSheetButton('Sign out');
  await app.tapTab('Passes');
  await app.tapButton('Sign in');
  await submitLogin(app, secondMember.email);

  await app.waitUntilCached('Volkov');
  await app.tapTab('Passes');
  await expect(app.getText('No passes yet')).toBeVisible();
  expect(await app.readStorage()).not.toMatch(new RegExp(`${firstMember.id}|Kuznetsova`));
});

test('a profile saves the phone in its canonical form', async ({ app, server }) => {
  const member = await server.createMember();
  await app.openAsMember(member, '/profile');

  await app.fillField('Phone', '8 (903) 765-43-21');
  await app.tapButton('Save');

  await expect(app.getText('Profile saved.')).toBeVisible();
  await expect(app.getControl('textbox', 'Phone')).toHaveValue('+7 903 765-43-21');
  expect(await server.callApi(member, 'GET', '/me')).toMatchObject({ phone: '+79037654321' });
});
