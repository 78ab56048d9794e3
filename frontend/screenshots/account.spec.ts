import { REGULAR, test } from './fixtures';

test('sign-in', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  await app.openAsGuest('/my-sessions');
  await captureScreen('guest-my-sessions');
  await app.tapTab(t('passes.title'));
  await captureScreen('guest-passes');
  await app.tapTab(t('more.title'));
  await captureScreen('guest-more');
  await app.tapButton(t('transactions.title'));
  await captureScreen('guest-transactions');

  await app.tapButton(t('auth.signIn'));
  await app.fillField(t('fields.email'), REGULAR.email);
  await app.fillField(t('fields.password'), 'wrong-password');
  await app.tapButton(t('auth.signIn'));
  await app.page.getByRole('alert').waitFor();
  await captureScreen('sign-in');
  await app.tapButton(t('auth.forgotPassword'));
  await captureScreen('reset');
  await app.tapButton(t('auth.sendCode'));
  await app.getButton(t('auth.savePassword')).waitFor();
  await captureScreen('reset-code');

  await app.tapButton(t('common.back'));
  await app.tapTab(t('auth.register'));
  await captureScreen('register');
  await app.tapButton(t('auth.createAccount'));
  await captureScreen('register-errors');
  await app.fillField(t('fields.name'), 'Maria Ivanova');
  await app.fillField(t('fields.phone'), '9161234567');
  await app.fillField(t('fields.email'), 'unregistered@example.com');
  await app.fillField(t('fields.password'), 'long-password');
  await app.page.getByRole('checkbox').click();
  await app.tapButton(t('auth.createAccount'));
  await app.getButton(t('auth.confirmCode')).waitFor();
  await captureScreen('register-code');
});

test('profile and deletion', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  await app.openAsMember(REGULAR, '/notifications');
  await app
    .getButton(/\d\d:\d\d/)
    .first()
    .waitFor();
  await captureScreen('notifications');
  await app.page.goto('/more');
  await captureScreen('more');
  await app.tapButton(t('more.contact'));
  await captureScreen('more-contacts');

  await app.page.goto('/profile');
  await captureScreen('profile');
  await app.page.evaluate('fakeServices.push.promptResult = "denied"');
  await app.tapButton(new RegExp(t('notifications.allow')));
  await app.fillField(t('fields.phone'), '12345');
  await app.tapButton(t('profile.save'));
  await captureScreen('profile-invalid-and-denied');
  await app.tapButton(t('common.back'));
  await captureScreen('profile-discard');
  await app.tapSheetButton(t('profile.discard.dismiss'));
  await app.tapButton(t('profile.signOut.confirm'));
  await captureScreen('profile-sign-out');
  await app.tapSheetButton(t('profile.signOut.dismiss'));

  await app.tapButton(t('deletion.request'));
  await captureScreen('deletion');
  await app.tapButton(t('deletion.request'));
  await captureScreen('deletion-confirmation');
  await app.tapSheetButton(t('deletion.confirm'));
  await app.sheet.waitFor({ state: 'hidden' });
  await captureScreen('deletion-sent');
});

test('content', async ({ app, server, t, captureScreen }) => {
  await server.seedDemo();
  const sections = [
    { path: 'news', items: { 'news-item': /, \d+\s/ } },
    { path: 'coaches', items: { coach: /Denis Orlov/ } },
    {
      path: 'materials',
      items: {
        'material-article': new RegExp(t('materials.kind.article')),
        'material-video': new RegExp(t('materials.kind.video')),
        'material-document': new RegExp(t('materials.kind.document')),
      },
    },
  ];
  for (const { path, items } of sections) {
    await app.openAsGuest(`/${path}`);
    await app.page.getByRole('button').nth(2).waitFor();
    await captureScreen(path);
    for (const [name, buttonName] of Object.entries(items)) {
      await app.tapButton(buttonName);
      await captureScreen(name);
      await app.tapButton(t('common.back'));
    }
  }
});
