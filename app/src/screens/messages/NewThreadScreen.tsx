import { normalizeSearchText } from '@shiftlark/domain/common';
import { createThreadId } from '@shiftlark/domain/messages';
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
import { useMessageContacts } from '@/hooks/messages/useThreads';
import { replaceScreen } from '@/services/common';
import { spacing } from '@/theme';

export function NewThreadScreen() {
  const { user } = useSession();
  const query = useMessageContacts();
  const [searchText, setSearchText] = useState('');
  const searchTerm = normalizeSearchText(searchText);
  const isManager = user.role === 'manager';

  return (
    <Screen
      title="New message"
      subtitle={isManager ? 'Choose someone in your team' : 'Choose a manager'}
      toolbar={
        isManager && (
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
        items={query.data?.filter(({ name }) =>
          normalizeSearchText(name).includes(searchTerm),
        )}
        gap={spacing.sm}
        empty={
          searchTerm
            ? {
                icon: Users,
                title: 'Nobody by that name',
                message: 'Try part of the name.',
              }
            : {
                icon: Users,
                title: 'Nobody to message yet',
                message: `Ask your employer to add ${isManager ? 'staff' : 'a manager'} to your site.`,
              }
        }
        renderItem={({ id, name }) => (
          <ListGroup>
            <ListRow
              title={name}
              leading={<Avatar name={name} size={36} />}
              onPress={() =>
                replaceScreen('Thread', {
                  threadId: createThreadId(user.id, id),
                })
              }
            />
          </ListGroup>
        )}
      />
    </Screen>
  );
}
