import { removeDuplicates } from '@shiftlark/domain/common';
import { useState } from 'react';
import type { TestLogin } from '../../gateway-contract';
import { PanelSection } from './controls';
import { submitAppForm } from './submit-app-form';
import { useDevApiList } from './useDevApiList';

export function LoginsSection({ onSubmit }: { onSubmit: () => void }) {
  const logins = useDevApiList<TestLogin>('logins');
  const [isFormMissing, setIsFormMissing] = useState(false);

  function submitLogin({ orgCode, email, password }: TestLogin) {
    const isSubmitted = submitAppForm({
      'Organisation code': orgCode,
      Email: email,
      Password: password,
    });
    setIsFormMissing(!isSubmitted);
    if (isSubmitted) onSubmit();
  }

  return (
    <PanelSection
      title="Test logins"
      hint={`Pick one to sign in. Password: ${removeDuplicates(logins.map(({ password }) => password)).join(', ')}`}
    >
      {isFormMissing && (
        <p role="alert">Sign out first: More, Settings, Sign out.</p>
      )}
      {logins.map((login) => (
        <button
          key={login.email}
          className="panel-item"
          onClick={() => submitLogin(login)}
        >
          <strong>{login.name}</strong> · {login.orgCode}
          <span>{login.description}</span>
          <span className="panel-hint">{login.email}</span>
        </button>
      ))}
    </PanelSection>
  );
}
