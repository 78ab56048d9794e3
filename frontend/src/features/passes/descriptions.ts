import type { Pass } from '../../api/types';
import { formatDate } from '../../format/dates';
import { t } from '../../i18n';
import { getPassStatus } from './rules';

export function formatPassStatus(pass: Pass, today: string): string {
  return t(`passes.status.${getPassStatus(pass, today)}`);
}

export function formatValidity({ validFrom, validUntil }: Pass): string {
  return `${formatDate(validFrom, 'short')}\u00A0– ${formatDate(validUntil, 'short')}`;
}
