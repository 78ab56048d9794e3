import { expect, test } from './support/fixtures';

const MARKUP = '<script>alert(1)</script><b>bold</b>';

test('a guest can tour the news, materials and coaches', async ({ app, server }) => {
  await server.seedDemo();
  await app.openAsGuest('/more');

  await app.tapButton('News');
  await app.tapButton(/, \d+\s\w+/);
  await expect(app.page.locator('img').filter({ visible: true }).last()).toHaveJSProperty('naturalWidth', 1200);
  await app.tapButton('Back');
  await app.tapButton('Back');

  await app.tapButton('Materials');
  await app.tapButton(/Article/);
  await expect(app.page.getByRole('heading').nth(2)).toBeVisible();
  await app.tapButton('Back');
  await app.tapButton(/Video/);
  await expect
    .poll(() => app.page.locator('video').evaluate((video: HTMLVideoElement) => video.duration))
    .toBeGreaterThan(0);
  await app.tapButton('Back');
  await app.tapButton(/Document/);
  const documentResponse = app.page.context().waitForEvent('response', (response) => response.url().endsWith('.pdf'));
  await app.tapButton('Open document');
  expect((await documentResponse).headers()['content-type']).toBe('application/pdf');
  await app.tapButton('Back');
  await app.tapButton('Back');

  await app.tapButton('Coaches');
  await app.tapButton(/Olga Belova/);
  await app.tapButton(/free$/);
  await expect(app.getButton(/Olga Belova Coach/)).toBeVisible();
});

test('markup in an article shows as text', async ({ app, server }) => {
  const material = await server.createRow('material', { title: `Title ${MARKUP}`, body: `Body ${MARKUP}` });

  await app.openAsGuest(`/materials/${material.id}`);

  await expect(app.getText(`Title ${MARKUP}`)).toBeVisible();
  await expect(app.getText(`Body ${MARKUP}`)).toBeVisible();
});
