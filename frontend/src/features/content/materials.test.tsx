import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl, runAction } from '../../../jest/actions';
import { buildMaterial } from '../../../jest/builders';
import { MockApi } from '../../../jest/MockApi';
import { renderApp } from '../../../jest/renderApp';
import { buildPage } from '../../../jest/serverData';
import type { Material } from '../../api/types';
import { t } from '../../i18n';

function openMaterial(overrides: Partial<Material>) {
  new MockApi({ materials: [buildMaterial(overrides)] });
  return renderApp({ path: 'materials/material-1' });
}

describe('an article', () => {
  test('renders headings, emphasis and numbered lists', async () => {
    await openMaterial({ body: '## Stance\n\nStay **low**.\n\n3. Toss\n4. Hit' });

    expect(screen.getByRole('heading', { name: 'Stance' })).toBeVisible();
    expect(screen.getByText('Stay low.')).toBeVisible();
    expect(screen.getByText('4.')).toBeVisible();
  });

  test.each(['<script>alert(1)</script>', 'Jump <img src=x onerror="alert(1)"> & hit, if 1 < 2'])(
    'shows %s as text',
    async (body) => {
      await openMaterial({ body });

      expect(screen.getByText(body)).toBeVisible();
    },
  );

  test('opens an HTTPS link in the browser', async () => {
    const { browser } = await openMaterial({ body: '[Rules](https://school.test/rules?a=1&b=2)' });

    await pressControl('link', 'Rules');

    expect(browser.openPage).toHaveBeenCalledWith('https://school.test/rules?a=1&b=2');
  });

  test('refuses a javascript: link', async () => {
    const { browser } = await openMaterial({ body: '[Rules](javascript:alert(1))' });

    await pressControl('link', 'Rules');

    expect(browser.openPage).not.toHaveBeenCalled();
    expect(screen.getByText(t('errors.insecureLink'))).toBeVisible();
  });
});

describe('a video', () => {
  test('that fails offers to open in the browser', async () => {
    const { browser } = await openMaterial({ kind: 'video', url: 'https://video.test/serve' });

    await runAction(() => fireEvent(screen.getByLabelText('The float serve'), 'error'));
    await pressButton(t('materials.openInBrowser'));

    expect(screen.getByText(t('materials.videoFailedTitle'))).toBeVisible();
    expect(browser.openPage).toHaveBeenCalledWith('https://video.test/serve');
  });

  test('over plain HTTP is not loaded', async () => {
    await openMaterial({ kind: 'video', url: 'http://video.test/serve' });

    expect(screen.queryByLabelText('The float serve')).toBeNull();
    expect(screen.getByText(t('materials.videoFailedTitle'))).toBeVisible();
  });
});

test('a document opens in the browser', async () => {
  const { browser } = await openMaterial({ kind: 'document', url: 'https://school.test/rules.pdf' });

  await pressButton(t('materials.openDocument'));

  expect(browser.openPage).toHaveBeenCalledWith('https://school.test/rules.pdf');
});

test('the list appends the next page when its end is reached', async () => {
  new MockApi().setHandler('GET /materials', ({ query }) => [
    200,
    query.cursor === 'next'
      ? buildPage([buildMaterial({ id: 'material-2', title: 'The block' })])
      : buildPage([buildMaterial()], 'https://api.school.test/api/v1/materials?cursor=next'),
  ]);
  await renderApp({ path: 'materials' });

  await runAction(() => fireEvent(screen.getByText('The float serve'), 'endReached'));

  expect(screen.getByText('The float serve')).toBeVisible();
  expect(screen.getByText('The block')).toBeVisible();
});
