import type { PushData } from '@shiftlark/domain/notifications';
import type { PushMessage } from '@shiftlark/functions/adapters/push-sender';
import { useStore } from '@/hooks/common/useStore';
import {
  launchPushStore,
  openedPushStore,
  pushPermissionStore,
  pushTokenStore,
} from '../stand-ins/notifications';
import { PanelSection, StoreChoice } from './controls';
import { useDevApiList } from './useDevApiList';

const PERMISSION_OPTIONS = [
  { value: 'granted', label: 'Push allowed' },
  { value: 'denied', label: 'Push refused' },
] as const;

function relaunchFromPush(data: PushData): void {
  launchPushStore.setState(data);
  location.reload();
}

export function NotificationsSection() {
  const messages = useDevApiList<PushMessage>('push');
  const ownToken = useStore(pushTokenStore);
  return (
    <PanelSection
      title="Sent pushes"
      hint={
        messages.length === 0
          ? 'Pushes to signed-in browsers arrive here.'
          : undefined
      }
    >
      <StoreChoice
        label="Push permission"
        store={pushPermissionStore}
        options={PERMISSION_OPTIONS}
      />
      <div className="panel-list">
        {messages.map(({ deviceToken, title, body, data }) => (
          <div key={data.notificationId + deviceToken} className="panel-item">
            <strong>{title}</strong>
            <p className="panel-hint">
              {deviceToken === ownToken ? body : `${body} (to another device)`}
            </p>
            {deviceToken === ownToken && (
              <div className="panel-row">
                <button onClick={() => openedPushStore.setState(data)}>
                  Tap push
                </button>
                <button onClick={() => relaunchFromPush(data)}>
                  Tap with app closed
                </button>
              </div>
            )}
          </div>
        ))}
      </div>
    </PanelSection>
  );
}
