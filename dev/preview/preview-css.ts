/** A string, because `expo start --no-dev` does not serve imported CSS files. */
export const PREVIEW_CSS = `
:root { color-scheme: light dark; }
.preview { display: flex; flex: 1; min-width: 0; justify-content: center; font: 13px/1.45 Inter_400Regular, system-ui, sans-serif; }
.preview.wide { align-items: center; gap: 36px; padding: 0 24px; background: #dde3ec; }
.phone { position: relative; isolation: isolate; display: flex; flex: 1; min-width: 0; overflow: clip; }
.phone * { scrollbar-width: none; }
.wide .phone { flex: none; width: 390px; height: min(844px, 100vh - 40px); border: 9px solid #0b0f19; border-radius: 48px; box-shadow: 0 20px 50px #0f172a40; }
.wide .phone::after { content: ''; position: absolute; top: 9px; left: calc(50% - 52px); width: 104px; height: 26px; border-radius: 13px; background: #0b0f19; }
.date-time-input { position: absolute; inset: 0; box-sizing: border-box; width: 100%; height: 100%; opacity: 0; cursor: pointer; }
.panel-toggle { position: fixed; top: 0; left: calc(50% - 44px); z-index: 2; width: 88px; height: 24px; border: 0; border-radius: 0 0 12px 12px; background: #0b0f19; color: #e5e7eb; font: inherit; font-size: 11px; cursor: pointer; }
.panel { box-sizing: border-box; overflow-y: auto; color: #111827; color-scheme: light; }
.wide .panel { flex: 0 1 700px; height: 100vh; padding: 20px 0; }
.narrow .panel { position: fixed; inset: 0; z-index: 1; padding: 36px 16px 16px; background: #dde3ec; }
.panel :is(h1, h2, strong) { margin: 0; font: inherit; font-family: Inter_600SemiBold, system-ui, sans-serif; }
.panel h1 { font-size: 18px; }
.panel h2 { font-size: 14px; }
.panel p { margin: 0; }
.panel a { color: #1d4ed8; }
.panel [role='alert'] { color: #b91c1c; }
.panel :is(button, select, input) { padding: 6px 10px; border: 1px solid #d1d5db; border-radius: 8px; background: #fff; color: inherit; font: inherit; }
.panel :is(button, summary) { cursor: pointer; }
.panel button:hover { border-color: #2563eb; }
.panel button:disabled { opacity: 0.5; cursor: default; }
.panel button[aria-pressed='true'] { border-color: #2563eb; background: #2563eb; color: #fff; }
.panel-header { display: flex; align-items: baseline; justify-content: space-between; margin-bottom: 12px; }
.panel-sections { columns: 310px; column-gap: 12px; }
.panel-section { display: flex; flex-direction: column; gap: 8px; margin-bottom: 12px; padding: 14px; border-radius: 12px; background: #fff; break-inside: avoid; }
.panel-row { display: flex; flex-wrap: wrap; gap: 6px; }
.panel-list { display: grid; gap: 6px; max-height: 280px; overflow-y: auto; }
.panel-list:empty { display: none; }
.panel .panel-item { padding: 6px 10px; border: 1px solid #e5e7eb; border-radius: 8px; text-align: left; overflow-wrap: anywhere; }
.panel-item span { display: block; }
.panel-hint { color: #4b5563; font-size: 12px; }
.mail-text { padding-top: 6px; white-space: pre-wrap; }
`;
