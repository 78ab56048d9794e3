import { account } from './account';
import { bookings } from './bookings';
import { common } from './common';
import { content } from './content';
import { notifications } from './notifications';
import { passes } from './passes';
import { payments } from './payments';
import { schedule } from './schedule';

export const en = {
  ...account,
  ...bookings,
  ...common,
  ...content,
  ...notifications,
  ...passes,
  ...payments,
  ...schedule,
};
