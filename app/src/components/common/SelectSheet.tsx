import { filterBySearchText } from '@shiftlark/domain/common';
import { FlashList } from '@shopify/flash-list';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme';
import { Avatar } from './Avatar';
import { BottomSheet } from './BottomSheet';
import { EmptyState } from './EmptyState';
import { Icon } from './Icon';
import { ListGroup, ListRow } from './List';
import { SearchField } from './SearchField';

export const MAX_OPTION_COUNT_WITHOUT_SEARCH = 7;
export const NO_MATCHES_STATE = {
  icon: Search,
  title: 'No matches',
  message: 'Check the spelling, or try part of the name.',
};

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface SelectSheetProps<Value> {
  title: string;
  options: readonly SelectOption<Value>[];
  value?: Value;
  /** Shows initials beside each option, for people. */
  hasAvatars?: boolean;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

/** A single choice in a bottom sheet. A long list is searchable and virtualised. */
export function SelectSheet<Value>({
  title,
  options,
  value,
  hasAvatars,
  onSelect,
  onClose,
}: SelectSheetProps<Value>) {
  const [searchText, setSearchText] = useState('');

  function renderOption(option: SelectOption<Value>, key?: number) {
    const isSelected = option.value === value;
    return (
      <ListRow
        key={key}
        title={option.label}
        description={option.description}
        accessibilityLabel={
          isSelected ? `${option.label}, selected` : undefined
        }
        leading={hasAvatars && <Avatar name={option.label} size={36} />}
        trailing={isSelected && <Icon icon={Check} color="primary" />}
        hasChevron={false}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <BottomSheet title={title} onClose={onClose}>
        {options.length > 0 ? (
          <ListGroup>{options.map(renderOption)}</ListGroup>
        ) : (
          <EmptyState icon={Search} title="Nothing to choose from" />
        )}
      </BottomSheet>
    );
  }

  return (
    <BottomSheet title={title} onClose={onClose} isFullHeight>
      <View style={styles.search}>
        <SearchField
          label="Search"
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <FlashList
        data={filterBySearchText(options, searchText, ({ label }) => label)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyState {...NO_MATCHES_STATE} />}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.card, paddingBottom: spacing.sm },
});
