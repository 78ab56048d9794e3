import type { Order } from '../../api/types';

export type PaymentResult = 'checking' | 'success' | 'failed' | 'refunded' | 'pending';

export function isOrderPayable({ status, payableUntil }: Order, now: number): boolean {
  return status === 'pending' && Date.parse(payableUntil) > now;
}

export function findPayableOrder(orders: Order[], refId: string, now: number): Order | undefined {
  return orders.find((order) => order.refId === refId && isOrderPayable(order, now));
}

export function getPaymentResult({ status }: Order, isAwaitingPayment: boolean): PaymentResult {
  if (status === 'paid') {
    return 'success';
  }
  if (status === 'failed' || status === 'refunded') {
    return status;
  }
  return isAwaitingPayment ? 'checking' : 'pending';
}
