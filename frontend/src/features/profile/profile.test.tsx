import { screen } from '@testing-library/react-native';

import { emitLiveEvent, fillField, getButton, pressButton } from '../../../jest/actions';
import { buildDateTime, buildMember } from '../../../jest/builders';
import { failInTransport, MockApi } from '../../../jest/MockApi';
import { renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';

async function openProfile(member = buildMember()) {
  const api = new MockApi({ member });
  await renderSignedInApp({ path: 'profile' });
  return api;
}

describe('the form', () => {
  test('refuses the phone "12345" without a request', async () => {
    const api = await openProfile();

    await fillField(t('fields.phone'), '12345');
    await pressButton(t('profile.save'));

    expect(screen.getByText(t('fields.invalidPhone'))).toBeVisible();
    expect(api.listRequests('PATCH /me')).toEqual([]);
  });

  test('shows the phone as the server has stored it', async () => {
    const api = await openProfile();
    const member = buildMember({ phone: '+79031112233' });
    api.setWrite('PATCH /me', [200, member], { member });

    await fillField(t('fields.phone'), '89031112233');
    await pressButton(t('profile.save'));

    expect(screen.getByLabelText(t('fields.phone'))).toHaveDisplayValue('+7 903 111-22-33');
  });

  test("shows the server's error for a field and keeps the text", async () => {
    const api = await openProfile();
    api.setWrite('PATCH /me', [
      400,
      { code: 'invalid', message: 'Check the form.', fields: { name: ['Not a name.'] } },
    ]);

    await fillField(t('fields.name'), '???');
    await pressButton(t('profile.save'));

    expect(screen.getByText('Not a name.')).toBeVisible();
    expect(screen.getByLabelText(t('fields.name'))).toHaveDisplayValue('???');
  });

  test('takes a change from the server only into fields that were not edited', async () => {
    const api = await openProfile();
    await fillField(t('fields.name'), 'Anna Orlova');
    api.data.member = buildMember({ phone: '+79031112233' });

    await emitLiveEvent({ type: 'member_changed' });

    expect(screen.getByLabelText(t('fields.name'))).toHaveDisplayValue('Anna Orlova');
    expect(screen.getByLabelText(t('fields.phone'))).toHaveDisplayValue('+7 903 111-22-33');
  });

  test('asks before unsaved changes are discarded', async () => {
    await openProfile();
    await fillField(t('fields.name'), 'Anna Orlova');

    await pressButton(t('common.back'));
    expect(screen.getByLabelText(t('fields.name'))).toHaveDisplayValue('Anna Orlova');
    await pressButton(t('profile.discard.confirm'));

    expect(screen.getByText('3 of 12 free')).toBeVisible();
  });
});

describe('data deletion', () => {
  const member = buildMember({ deletionRequestedAt: buildDateTime(0) });

  test('shows "Request sent" after the confirmation, although the response is lost', async () => {
    const api = await openProfile();
    api.setWrite('POST /me/deletion', failInTransport, { member });
    await pressButton(t('deletion.request'));
    await pressButton(t('deletion.request'));
    expect(api.listRequests('POST /me/deletion')).toEqual([]);

    await pressButton(t('deletion.confirm'));

    expect(screen.getByText('Request sent')).toBeVisible();
  });

  test('can be withdrawn', async () => {
    const api = await openProfile(member);
    api.setWrite('DELETE /me/deletion', [200, buildMember()], { member: buildMember() });
    await pressButton(t('deletion.title'));

    await pressButton(t('deletion.withdraw'));

    expect(getButton(t('deletion.request'))).toBeEnabled();
  });
});
