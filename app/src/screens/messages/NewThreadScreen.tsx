import { createThreadId } from '@shiftlark/domain/messages';
import { PersonPickerScreen } from '@/components/common';
import { useSession } from '@/hooks/common';
import { useMessageContacts } from '@/hooks/messages/useThreads';
import { replaceScreen } from '@/services/common';

export function NewThreadScreen() {
  const { user } = useSession();
  const query = useMessageContacts();
  const isManager = user.role === 'manager';

  return (
    <PersonPickerScreen
      title="New message"
      subtitle={isManager ? 'Choose someone in your team' : 'Choose a manager'}
      query={query}
      people={query.data}
      empty={{
        title: 'Nobody to message yet',
        message: `Ask your employer to add ${isManager ? 'staff' : 'a manager'} to your site.`,
      }}
      onSelect={({ id }) =>
        replaceScreen('Thread', { threadId: createThreadId(user.id, id) })
      }
    />
  );
}
