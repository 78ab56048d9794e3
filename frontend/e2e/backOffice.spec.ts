import { expect, test } from './support/fixtures';
import { submitRegistration } from './support/flows';
import { addHoursToNow, generateEmail } from './support/Server';

function formatSchoolDate(dateTime: string, locale: string) {
  return new Date(dateTime).toLocaleDateString(locale, { timeZone: 'Europe/Moscow' });
}

test('a staff day ends with the cancellation and the returned session in the app', async ({
  app,
  backOffice,
  server,
}) => {
  const member = await server.createMember({ name: 'Boris Volkov' });
  await server.createRow('product', { name: 'Season', sessionsTotal: 8 });
  const startsAt = addHoursToNow(24);
  const session = await server.createRow('session', { startsAt });
  const startedSession = await server.createRow('session', { startsAt: addHoursToNow(-0.1) });
  await server.createRow('booking', { session: startedSession });
  await app.openAsMember(member, '/my-sessions');
  const { page } = backOffice;

  await test.step('copy a week', async () => {
    await backOffice.openPath('timetable/');
    await backOffice.followLink('Copy week');
    await page.getByLabel('Week to copy').fill(formatSchoolDate(startsAt, 'en-CA'));
    await page.getByLabel('Number of weeks').fill('2');
    await backOffice.submitForm('Preview', /Create \d+ sessions/);
    await backOffice.submitForm(/Create \d+ sessions/, /\d+ sessions are created/);
  });
  await test.step('sell a pass', async () => {
    await backOffice.openMember(member);
    await backOffice.followLink('Sell a pass');
    await page.getByRole('radio', { name: /^Season/ }).check();
    await backOffice.submitForm('Confirm payment', 'is sold for');
  });
  await test.step('book a member', () => backOffice.bookMember(session, 'Boris Volkov'));
  await test.step('mark attendance', async () => {
    await backOffice.openRoster(startedSession);
    await page.getByRole('button', { name: 'Attended' }).click();
    await expect(page.getByRole('button', { name: 'Attended', pressed: true })).toBeVisible();
  });
  await test.step('cancel a session', async () => {
    await backOffice.openRoster(session);
    await backOffice.followLink('Cancel session');
    await expect(page.getByText('1 player will be told.')).toBeVisible();
    await backOffice.submitForm('Cancel and notify players', '1 session is cancelled.');
  });

  await expect(app.getButton(/Returned to your pass, Cancelled by school/)).toBeVisible();
  await app.tapTab('Passes');
  await expect(app.getButton(/Season, 8 of 8 sessions left/)).toBeVisible();
});

test('an imported member registers with the e-mailed code and finds their pass', async ({
  app,
  backOffice,
  server,
}) => {
  const email = generateEmail();
  await server.createRow('product', { name: 'Season', sessionsTotal: 8 });
  const [validFrom, validUntil] = [-240, 240].map((hours) => formatSchoolDate(addHoursToNow(hours), 'ru-RU'));
  const csv = [
    '\uFEFFName;E-mail;Phone;Pass;Sessions left;Valid from;Valid until;Price paid',
    `Мария Иванова;${email};89161234567;Season;5;${validFrom};${validUntil};7 200,00`,
  ].join('\r\n');
  await backOffice.openPath('accounts/member/import/');
  await backOffice.page
    .locator('input[type=file]')
    .setInputFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(csv) });
  await backOffice.submitForm('Preview', 'Мария Иванова');
  await backOffice.submitForm('Confirm import', 'The import is complete.');

  await submitRegistration(app, email);
  await app.fillField('Code', await server.readEmailedCode(email));
  await app.tapButton('Confirm');

  await app.tapTab('Passes');
  await expect(app.getButton(/Season, 5 of 8 sessions left/)).toBeVisible();
});

test('a deletion request that staff process signs the app out', async ({ app, backOffice, server }) => {
  const member = await server.createMember();
  await app.openAsMember(member, '/more');
  await app.tapButton('Request data deletion');
  await expect(app.getText('Delete your account and data')).toBeVisible();
  await app.tapButton('Request data deletion');
  await app.tapSheetButton('Send request');
  await expect(app.getText('Request sent')).toBeVisible();

  await backOffice.openMember(member);
  await backOffice.followLink('Delete data now');
  await backOffice.page.getByLabel('I understand that this cannot be undone').check();
  await backOffice.submitForm('Delete data now', 'The account is closed.');

  await expect(app.getText('You have been signed out.')).toBeVisible();
  expect(await app.readStorage()).not.toContain(member.id);
});
