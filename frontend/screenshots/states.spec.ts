import { API_URL } from '../e2e/support/addresses';
import { addHoursToNow } from '../e2e/support/Server';
import { test } from './fixtures';

const MISSING_ID = '00000000-0000-4000-8000-000000000000';
const PATHS = {
  schedule: '/',
  'my-sessions': '/my-sessions',
  passes: '/passes',
  catalogue: '/catalogue',
  transactions: '/transactions',
  notifications: '/notifications',
  news: '/news',
  materials: '/materials',
  coaches: '/coaches',
  session: `/sessions/${MISSING_ID}`,
};

for (const state of ['empty', 'loading', 'error', 'offline']) {
  test(`${state} screens`, async ({ app, server, captureScreen }) => {
    if (state === 'loading') {
      await app.page.route(`${API_URL}/api/**`, () => undefined);
    } else if (state === 'error') {
      await server.injectFault({ method: 'GET', path: '/*', status: 500, count: 1000 });
    } else if (state === 'offline') {
      await app.blockApi();
    }
    await app.openAsMember(await server.createMember());
    for (const [name, path] of Object.entries(PATHS)) {
      await app.page.goto(path);
      await app.page.getByRole('heading').first().waitFor();
      await app.page.getByRole('progressbar').waitFor({ state: state === 'loading' ? 'visible' : 'hidden' });
      await captureScreen(`${state}-${name}`);
    }
  });
}

test('cached screens', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember();
  const booking = await server.createRow('booking', {
    member,
    session__level__name: 'Pro',
    session__hall__name: 'Dinamo',
  });
  await server.createRow('session', { startsAt: addHoursToNow(48), hall__name: 'Taganka' });
  await app.openAsMember(member);
  await app.waitUntilCached(booking.id, 'Taganka', '"schedule"', '"passes"', '"open"');
  await app.tapButton(t('schedule.allLevels'));
  await app.getControl('checkbox', 'Pro').click();
  await app.getControl('checkbox', /Taganka/).click();
  await app.sheet.getByRole('button').last().click();
  await captureScreen('schedule-no-matches');
  await app.tapButton(t('schedule.clearFilters'));

  await app.page.context().setOffline(true);
  await captureScreen('cached-schedule');
  await app.tapButton(/Taganka/);
  await captureScreen('cached-session');
  await app.tapButton(t('common.back'));
  await app.tapTab(t('bookings.title'));
  await captureScreen('cached-my-sessions');
});

test('long names and large amounts', async ({ app, server, t, captureScreen }) => {
  const member = await server.createMember({ name: 'Александра-Виктория Константинопольская-Преображенская' });
  const hall = await server.createRow('hall', {
    name: 'Дворец спорта «Олимпийская деревня», большой зал',
    addressText: 'Мичуринский проспект, Олимпийская деревня, дом 2, корпус 3, вход со двора',
  });
  const level = await server.createRow('level', { name: 'Продвинутый соревновательный', order: 3 });
  const coach = await server.createRow('coach', { name: 'Константин Александрович Рождественский' });
  const product = await server.createRow('product', {
    name: 'Годовой безлимитный для всей семьи',
    sessionsTotal: 150,
    validDays: 365,
    price: 123_456_750,
  });
  const memberPass = await server.createRow('pass', { member, product, sessionsRemaining: 121 });
  const sessionAttributes = { hall, level, coach, capacity: 24, bookedCount: 10, singlePrice: 1_250_050 };
  const session = await server.createRow('session', sessionAttributes);
  const laterSession = await server.createRow('session', { ...sessionAttributes, startsAt: addHoursToNow(72) });
  await server.createRow('booking', { member, memberPass, session });
  await server.createRow('booking', { member, memberPass, session: laterSession });
  await server.createRow('newsItem', {
    title: 'Открыта регистрация на межрегиональный предновогодний любительский турнир',
  });
  await app.openAsMember(member);
  await app
    .getButton(new RegExp(t('bookings.status.booked')))
    .first()
    .waitFor();

  const paths = {
    schedule: '/',
    session: `/sessions/${session.id}`,
    coach: `/coaches/${coach.id}`,
    pass: `/passes/${memberPass.id}`,
  };
  const listPaths = ['my-sessions', 'catalogue', 'transactions', 'more'].map((name) => [name, `/${name}`]);
  for (const [name, path] of [...Object.entries(paths), ...listPaths]) {
    await app.page.goto(path, { waitUntil: 'networkidle' });
    await captureScreen(`long-${name}`);
  }
});

test('failed video', async ({ app, server, t, captureScreen }) => {
  const material = await server.createRow('material', {
    title: 'The float serve',
    kind: 'video',
    url: `${API_URL}/missing.mp4`,
  });
  await app.openAsGuest(`/materials/${material.id}`);
  await app.getText(t('materials.videoFailedTitle')).waitFor();
  await captureScreen('material-video-failed');
});

test('failed refresh', async ({ app, server, t, captureScreen }) => {
  await server.createRow('session', { hall__name: 'Taganka' });
  await app.openAsGuest();
  await app.waitUntilCached('Taganka', '"schedule"');
  await server.injectFault({ method: 'GET', path: '/sessions', status: 500, count: 1000 });
  await app.page.reload();
  await app.getButton(t('common.retry')).waitFor();
  await captureScreen('schedule-refresh-failed');
});

test('expired sign-in', async ({ app, server, t, captureScreen }) => {
  await server.injectFault({ method: 'GET', path: '/passes', status: 401 });
  await server.injectFault({ method: 'POST', path: '/auth/refresh', status: 401 });
  await app.openAsMember(await server.createMember());
  await app.getText(t('auth.expired')).waitFor();
  await captureScreen('sign-in-expired');
});

test.describe('in another time zone', () => {
  test.use({ timezoneId: 'Asia/Novosibirsk' });

  test('school time', async ({ app, server, captureScreen }) => {
    await server.createRow('session', { hall__name: 'Taganka' });
    await app.openAsGuest();
    await app.getButton(/Taganka/).waitFor();
    await captureScreen('schedule-time-zone');
    await app.tapButton(/Taganka/);
    await captureScreen('session-time-zone');
  });
});
