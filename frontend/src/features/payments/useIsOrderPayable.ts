import { useNow } from '../../services/clock';
import { useOpenOrders } from './api';
import { isOrderPayable } from './rules';

export function useIsOrderPayable(orderId: string): boolean {
  const now = useNow();
  return useOpenOrders().data?.some((order) => order.id === orderId && isOrderPayable(order, now)) ?? false;
}
