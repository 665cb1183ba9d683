import { CONSOLE_PATH } from '../../gateway-contract';
import { ClockSection } from './ClockSection';
import { BiometricsSection, NetworkSection } from './DeviceSections';
import { LoginsSection } from './LoginsSection';
import { MailSection } from './MailSection';
import { NotificationsSection } from './NotificationsSection';

export function Panel({ onClose }: { onClose: () => void }) {
  return (
    <aside className="panel" aria-label="Preview controls">
      <header className="panel-header">
        <h1>Shiftlark preview</h1>
        <a href={CONSOLE_PATH} target="_blank" rel="noreferrer">
          Employer console
        </a>
      </header>
      <div className="panel-sections">
        <NetworkSection />
        <LoginsSection onSubmit={onClose} />
        <MailSection onSubmit={onClose} />
        <ClockSection />
        <BiometricsSection />
        <NotificationsSection />
      </div>
    </aside>
  );
}
