import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Panel } from './panel/Panel';
import { PREVIEW_CSS } from './preview-css';

const MIN_WIDE_LAYOUT_WIDTH = 820;
const FRAMED_INSETS = { top: 40, bottom: 18, left: 0, right: 0 };

/** The panel's toggle occupies the top inset, like a status bar. */
const NARROW_INSETS = { top: 24, bottom: 0, left: 0, right: 0 };

export function PreviewPage({ children }: { children: ReactNode }) {
  const isWide = useWindowDimensions().width >= MIN_WIDE_LAYOUT_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  return (
    <div className={`preview ${isWide ? 'wide' : 'narrow'}`}>
      <style>{PREVIEW_CSS}</style>
      <main className="phone">
        <SafeAreaProvider>
          <SafeAreaInsetsContext value={isWide ? FRAMED_INSETS : NARROW_INSETS}>
            {children}
          </SafeAreaInsetsContext>
        </SafeAreaProvider>
      </main>
      {(isWide || isPanelOpen) && (
        <Panel onClose={() => setIsPanelOpen(false)} />
      )}
      {!isWide && (
        <button
          className="panel-toggle"
          aria-expanded={isPanelOpen}
          onClick={() => setIsPanelOpen(!isPanelOpen)}
        >
          Dev panel
        </button>
      )}
    </div>
  );
}
