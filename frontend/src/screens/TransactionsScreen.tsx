import { useState, type ReactNode } from 'react';

import { Chip } from '../components/Chip';
import { EmptyState } from '../components/EmptyState';
import { StackHeader } from '../components/headers';
import { Icon } from '../components/Icon';
import { Row } from '../components/layout';
import { MonthlyListScreen } from '../components/MonthlyListScreen';
import { Sheet } from '../components/Sheet';
import { useTransactions } from '../features/payments/api';
import { formatMonthFilter, MonthChooser } from '../features/payments/MonthChooser';
import { TransactionRow } from '../features/payments/TransactionRow';
import { t } from '../i18n';
import type { ScreenProps } from '../routes';

export function TransactionsScreen({ navigation }: ScreenProps<'Transactions'>): ReactNode {
  const [month, setMonth] = useState<string | null>(null);
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  const query = useTransactions(month);

  function selectMonth(selectedMonth: string | null): void {
    setMonth(selectedMonth);
    setIsChooserOpen(false);
  }

  return (
    <>
      <MonthlyListScreen
        key={month}
        header={
          <StackHeader title={t('transactions.title')}>
            <Row>
              <Chip
                label={formatMonthFilter(month)}
                leading={<Icon name="calendar" size={15} color="text" />}
                trailingIcon="chevron-down"
                onPress={() => setIsChooserOpen(true)}
              />
            </Row>
          </StackHeader>
        }
        query={query}
        getDate={(transaction) => transaction.occurredAt}
        renderRow={(transaction) => <TransactionRow key={transaction.id} transaction={transaction} />}
        emptyState={
          month === null ? (
            <EmptyState
              title={t('transactions.emptyTitle')}
              text={t('transactions.emptyText')}
              action={{ label: t('passes.buy'), onPress: () => navigation.navigate('Catalogue') }}
            />
          ) : (
            <EmptyState
              title={t('transactions.emptyMonthTitle')}
              text={t('transactions.emptyMonthText')}
              action={{ label: t('transactions.showAll'), onPress: () => setMonth(null) }}
            />
          )
        }
      />
      <Sheet value={isChooserOpen} onClose={() => setIsChooserOpen(false)}>
        {() => <MonthChooser selectedMonth={month} onSelect={selectMonth} />}
      </Sheet>
    </>
  );
}
