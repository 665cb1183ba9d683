import {
  Select,
  type ComboboxItem,
  type OptionsFilter,
  type SelectProps,
} from '@mantine/core';
import { getErrorText } from '@shiftlark/api';
import { normalizeSearchText } from '@shiftlark/domain/common';
import { useMemo } from 'react';
import { useStaff } from '../../hooks/org/useStaff';

const MAX_VISIBLE_OPTION_COUNT = 100;

const filterOptions: OptionsFilter = ({ options, search }) => {
  const searchText = normalizeSearchText(search);
  return (options as ComboboxItem[])
    .filter(
      ({ label }) =>
        !searchText || normalizeSearchText(label).includes(searchText),
    )
    .slice(0, MAX_VISIBLE_OPTION_COUNT);
};

/** Each option has a payroll number or an email address, which tells namesakes apart. */
export function UserSelect({
  includesDeactivated,
  ...props
}: SelectProps & { includesDeactivated?: boolean }) {
  const { data: staff, error } = useStaff();
  const options = useMemo(
    () =>
      staff
        ?.filter(({ status }) => includesDeactivated || status === 'active')
        .map(({ id, name, payrollNumber, email }) => ({
          value: id,
          label: `${name} (${payrollNumber ?? email})`,
        })),
    [staff, includesDeactivated],
  );
  const unavailableText = error ? getErrorText(error) : 'Loading…';
  return (
    <Select
      searchable
      clearable
      allowDeselect={false}
      data={options}
      filter={filterOptions}
      clearButtonProps={{ 'aria-label': 'Clear' }}
      nothingFoundMessage={staff ? 'Nobody matches' : unavailableText}
      {...props}
    />
  );
}
