import SquarePen from 'lucide-react-native/icons/square-pen';
import { Screen, SegmentedTabs } from '@/components/common';
import { AnnouncementList } from '@/components/messages/AnnouncementList';
import { ThreadList } from '@/components/messages/ThreadList';
import { useRouteState, useSession } from '@/hooks/common';
import { useHome } from '@/hooks/home/useHome';
import { openScreen } from '@/services/common';

const FABS_BY_TAB = {
  threads: {
    label: 'New message',
    icon: SquarePen,
    onPress: () => openScreen('NewThread'),
  },
  announcements: {
    label: 'New announcement',
    onPress: () => openScreen('NewAnnouncement'),
  },
};

export function MessagesScreen() {
  const [tab, setTab] = useRouteState<keyof typeof FABS_BY_TAB>(
    'tab',
    'threads',
  );
  const isManager = useSession().user.role === 'manager';
  const summary = useHome().data?.messages;
  const tabOptions = [
    { value: 'threads', label: 'Chats', count: summary?.unreadMessageCount },
    {
      value: 'announcements',
      label: 'Announcements',
      count: summary?.unreadAnnouncementCount,
    },
  ] as const;

  return (
    <Screen
      title="Messages"
      toolbar={
        <SegmentedTabs options={tabOptions} value={tab} onChange={setTab} />
      }
      fab={tab === 'threads' || isManager ? FABS_BY_TAB[tab] : undefined}
    >
      {tab === 'announcements' ? <AnnouncementList /> : <ThreadList />}
    </Screen>
  );
}
