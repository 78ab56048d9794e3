import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';

import { useSchoolClock } from '../../api/school';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { WrappingRow } from '../../components/layout';
import { SheetContent } from '../../components/SheetContent';
import { formatMonth } from '../../format/dates';
import { getMonthPart, shiftMonth } from '../../format/schoolTime';
import { t } from '../../i18n';
import { useServices } from '../../services/ServicesContext';

const RECENT_MONTH_COUNT = 6;

export function formatMonthFilter(month: string | null): string {
  return month === null ? t('transactions.allMonths') : formatMonth(month);
}

interface MonthChooserProps {
  selectedMonth: string | null;
  onSelect: (month: string | null) => void;
}

/** The system picker has no month-only mode, so recent months are one tap and the picker serves earlier ones. */
export function MonthChooser({ selectedMonth, onSelect }: MonthChooserProps): ReactNode {
  const { DatePicker } = useServices();
  const { today } = useSchoolClock();
  const [pickedDate, setPickedDate] = useState<Date | null>(null);
  const currentMonth = getMonthPart(today);

  if (pickedDate !== null) {
    const pickedMonth = lightFormat(pickedDate, 'yyyy-MM');
    return (
      <SheetContent
        title={t('transactions.earlierMonth')}
        subtitle={t('transactions.pickAnyDay')}
        footer={
          <>
            <Button
              label={t('transactions.showMonth', { month: formatMonth(pickedMonth) })}
              onPress={() => onSelect(pickedMonth)}
            />
            <Button variant="neutral" label={t('common.back')} onPress={() => setPickedDate(null)} />
          </>
        }
      >
        <DatePicker date={pickedDate} maximumDate={parseISO(today)} onChange={setPickedDate} />
      </SheetContent>
    );
  }

  const recentMonths = Array.from({ length: RECENT_MONTH_COUNT }, (_, index) => shiftMonth(currentMonth, -index));
  return (
    <SheetContent
      title={t('transactions.month')}
      footer={
        <Button
          variant="secondary"
          icon="calendar"
          label={t('transactions.earlierMonth')}
          onPress={() => setPickedDate(parseISO(shiftMonth(currentMonth, -RECENT_MONTH_COUNT)))}
        />
      }
    >
      <WrappingRow role="radiogroup">
        {[null, ...recentMonths].map((month) => (
          <Chip
            key={month ?? 'all'}
            role="radio"
            aria-checked={month === selectedMonth}
            label={formatMonthFilter(month)}
            isSelected={month === selectedMonth}
            onPress={() => onSelect(month)}
          />
        ))}
      </WrappingRow>
    </SheetContent>
  );
}
