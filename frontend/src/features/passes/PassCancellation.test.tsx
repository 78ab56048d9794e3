import { screen } from '@testing-library/react-native';

import { finishSheetAnimation, getButton, getTopLayer, pressButton } from '../../../jest/actions';
import { buildBooking, buildPass, buildRefundPreview } from '../../../jest/builders';
import { buildErrorResponse, failInTransport, MockApi } from '../../../jest/MockApi';
import { renderSignedInApp } from '../../../jest/renderApp';
import { t } from '../../i18n';

const PREVIEW_ROUTE = 'GET /passes/pass-1/refund-preview';
const CANCEL_ROUTE = 'POST /passes/pass-1/cancel';

async function openCancellation(preview = buildRefundPreview({ refundAmount: 440_000 })) {
  const api = new MockApi({ passes: [buildPass()] });
  api.setHandler(PREVIEW_ROUTE, () => [200, preview]);
  await renderSignedInApp({ path: 'passes/pass-1' });
  await pressButton('Cancel pass');
  return api;
}

test.each([
  ['arrives', [200, { refundAmount: 440_000 }]],
  ['is lost', failInTransport],
])('cancelling sends the previewed amount, and reports the refund when the response %s', async (_name, response) => {
  const api = await openCancellation();
  api.setWrite(CANCEL_ROUTE, response, { passes: [buildPass({ status: 'cancelled' })] });

  await pressButton('Cancel pass');

  expect(api.listRequests(CANCEL_ROUTE)).toMatchObject([{ body: { expectedRefundAmount: 440_000 } }]);
  expect(screen.getByText(t('refund.doneWithRefund', { amount: '4 400 ₽' }))).toBeVisible();
});

test('a future booking blocks the cancellation and is listed', async () => {
  await openCancellation(buildRefundPreview({ futureBookings: [buildBooking()] }));

  expect(getButton(/12 January, 19:00/)).toBeEnabled();
  expect(getTopLayer().queryByText('Cancel pass')).toBeNull();
});

test('refund_changed shows the new amount, which needs a second confirmation', async () => {
  const api = await openCancellation();
  api.setWrite(CANCEL_ROUTE, buildErrorResponse(409, 'refund_changed', 'The refund has changed.'));
  api.setHandler(PREVIEW_ROUTE, () => [200, buildRefundPreview({ refundAmount: 320_000 })]);

  await pressButton('Cancel pass');
  expect(screen.getByText('The refund has changed.')).toBeVisible();
  expect(screen.getByText('3 200 ₽')).toBeVisible();
  await pressButton('Cancel pass');

  expect(api.listRequests(CANCEL_ROUTE)).toMatchObject([
    { body: { expectedRefundAmount: 440_000 } },
    { body: { expectedRefundAmount: 320_000 } },
  ]);
});

test('an earlier preview is not shown again', async () => {
  const api = await openCancellation();
  await pressButton(t('refund.keepPass'));
  await finishSheetAnimation();
  api.delayResponses(PREVIEW_ROUTE);

  await pressButton('Cancel pass');

  expect(getTopLayer().getByLabelText(t('common.loading'))).toBeVisible();
  expect(screen.queryByText('4 400 ₽')).toBeNull();
});
