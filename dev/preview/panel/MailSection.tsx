import type { SentMail } from '../../gateway-contract';
import { PanelSection } from './controls';
import { submitAppForm } from './submit-app-form';
import { useDevApiList } from './useDevApiList';

function renderLinkedText(text: string) {
  return text.split(/(https?:\/\/\S+)/).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <a key={index} href={part} target="_blank" rel="noreferrer">
        {part}
      </a>
    ),
  );
}

export function MailSection({ onSubmit }: { onSubmit: () => void }) {
  const messages = useDevApiList<SentMail>('mail');
  const latestCode = /code is (\d{6})/.exec(messages[0]?.text ?? '')?.[1];
  return (
    <PanelSection
      title="Sent mail"
      hint={
        messages.length === 0
          ? 'Manager codes, invitations and password links arrive here.'
          : undefined
      }
    >
      {latestCode && (
        <button
          onClick={() =>
            submitAppForm({ '6-digit code': latestCode }) && onSubmit()
          }
        >
          Enter code {latestCode}
        </button>
      )}
      <div className="panel-list">
        {messages.map(({ id, to, subject, text, sentAt }) => (
          <details key={id} className="panel-item">
            <summary>
              <strong>{subject}</strong>
              <span className="panel-hint">
                {to} · {new Date(sentAt).toLocaleTimeString('en-GB')}
              </span>
            </summary>
            <p className="mail-text">{renderLinkedText(text)}</p>
          </details>
        ))}
      </div>
    </PanelSection>
  );
}
