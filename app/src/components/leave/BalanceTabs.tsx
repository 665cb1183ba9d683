import type { UserLeave } from '@shiftlark/domain/leave';
import type { LocalDate } from '@shiftlark/domain/time';
import { useState } from 'react';
import { SegmentedTabs } from '@/components/common';
import { BalanceCard } from './BalanceCard';

const YEAR_OPTIONS = [
  { value: 0, label: 'This year' },
  { value: 1, label: 'Next year' },
] as const;

interface BalanceTabsProps {
  balances: UserLeave['balances'];
  /** Selects the leave year that is shown first. */
  initialDate?: LocalDate;
}

export function BalanceTabs({ balances, initialDate }: BalanceTabsProps) {
  const [yearIndex, setYearIndex] = useState<0 | 1>(
    initialDate && initialDate >= balances[1].startDate ? 1 : 0,
  );
  return (
    <>
      <SegmentedTabs
        label="Leave year"
        options={YEAR_OPTIONS}
        value={yearIndex}
        onChange={setYearIndex}
      />
      <BalanceCard balance={balances[yearIndex]} />
    </>
  );
}
