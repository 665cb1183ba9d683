import type { ReactNode } from 'react';
import { useStore } from '@/hooks/common/useStore';
import type { Store } from '@/services/common/store';

interface PanelSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PanelSection({ title, hint, children }: PanelSectionProps) {
  return (
    <section className="panel-section">
      <h2>{title}</h2>
      {children}
      {hint && <p className="panel-hint">{hint}</p>}
    </section>
  );
}

interface StoreChoiceProps<State> {
  label: string;
  store: Store<State>;
  options: readonly { value: NoInfer<State>; label: string }[];
}

/** A row of buttons that set `store` to one of `options`. */
export function StoreChoice<State>({
  label,
  store,
  options,
}: StoreChoiceProps<State>) {
  const stateJson = JSON.stringify(useStore(store));
  return (
    <div className="panel-row" role="group" aria-label={label}>
      {options.map((option) => (
        <button
          key={option.label}
          aria-pressed={JSON.stringify(option.value) === stateJson}
          onClick={() => store.setState(option.value)}
        >
          {option.label}
        </button>
      ))}
    </div>
  );
}
