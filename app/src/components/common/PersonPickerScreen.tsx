import { filterBySearchText } from '@shiftlark/domain/common';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { spacing } from '@/theme';
import { Avatar } from './Avatar';
import { ListRowCard } from './List';
import { QueryList } from './QueryList';
import type { QueryState } from './QueryView';
import { Screen } from './Screen';
import {
  MAX_OPTION_COUNT_WITHOUT_SEARCH,
  NO_MATCHES_STATE,
} from './SelectSheet';
import { SearchField } from './SearchField';

interface PersonPickerScreenProps<Person> {
  title: string;
  subtitle: string;
  query: QueryState<unknown>;
  people: Person[] | undefined;
  /** Shown if `people` is empty. */
  empty: { title: string; message: string };
  onSelect: (person: Person) => void;
}

export function PersonPickerScreen<
  Person extends { id: string; name: string },
>({
  query,
  people = [],
  empty,
  onSelect,
  ...headerProps
}: PersonPickerScreenProps<Person>) {
  const [searchText, setSearchText] = useState('');
  const isSearchable =
    people.length > MAX_OPTION_COUNT_WITHOUT_SEARCH || searchText !== '';
  return (
    <Screen
      {...headerProps}
      toolbar={
        isSearchable && (
          <SearchField
            label="Search by name"
            value={searchText}
            onChange={setSearchText}
          />
        )
      }
    >
      <QueryList
        query={query}
        items={filterBySearchText(people, searchText, ({ name }) => name)}
        gap={spacing.sm}
        empty={searchText.trim() ? NO_MATCHES_STATE : { ...empty, icon: Users }}
        initialRowCount={10}
        renderItem={(person) => (
          <ListRowCard
            title={person.name}
            leading={<Avatar name={person.name} size={36} />}
            onPress={() => onSelect(person)}
          />
        )}
      />
    </Screen>
  );
}
