import { normalizeSearchText } from '@shiftlark/domain/common';
import { formatShift } from '@shiftlark/domain/rota';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import {
  Avatar,
  ListGroup,
  ListRow,
  QueryList,
  Screen,
  SearchField,
} from '@/components/common';
import { useSession } from '@/hooks/common';
import { useSiteStaff } from '@/hooks/rota/useShifts';
import { openScreen, type ScreenProps } from '@/services/common';
import { spacing } from '@/theme';

export function SwapColleagueScreen({ route }: ScreenProps<'SwapColleague'>) {
  const { shift } = route.params;
  const { org, user } = useSession();
  const query = useSiteStaff(shift.siteId);
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(searchText);
  return (
    <Screen
      title="Swap with"
      subtitle={`Your shift: ${formatShift(shift, org.timezone)}`}
      toolbar={
        <SearchField
          label="Search colleagues"
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <QueryList
        query={query}
        items={query.data?.filter(
          ({ id, name }) =>
            id !== user.id && normalizeSearchText(name).includes(searchTerm),
        )}
        gap={spacing.sm}
        empty={{
          icon: Users,
          title: 'No colleagues found',
          message: 'You can swap with anyone who works at this shift’s site.',
        }}
        renderItem={(colleague) => (
          <ListGroup>
            <ListRow
              title={colleague.name}
              leading={<Avatar name={colleague.name} size={36} />}
              onPress={() => openScreen('OfferSwap', { shift, colleague })}
            />
          </ListGroup>
        )}
      />
    </Screen>
  );
}
