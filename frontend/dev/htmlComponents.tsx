import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { t } from '../src/i18n';
import type { DatePickerProps, VideoPlayerProps } from '../src/services/types';
import { fonts, radii, useTheme } from '../src/theme';

export function HtmlVideoPlayer({ url, title, onError }: VideoPlayerProps): ReactNode {
  return <video src={url} aria-label={title} controls onError={onError} style={{ width: '100%', height: '100%' }} />;
}

export function HtmlDatePicker({ date, maximumDate, onChange }: DatePickerProps): ReactNode {
  const { colors, isDark } = useTheme();
  return (
    <input
      type="date"
      aria-label={t('payment.date')}
      defaultValue={lightFormat(date, 'yyyy-MM-dd')}
      max={lightFormat(maximumDate, 'yyyy-MM-dd')}
      onChange={({ target }) => target.value !== '' && onChange(parseISO(target.value))}
      style={{
        padding: 14,
        font: `16px ${fonts.regular}`,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radii.field,
        colorScheme: isDark ? 'dark' : 'light',
        background: colors.surface,
      }}
    />
  );
}
