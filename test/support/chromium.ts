import which from 'which';
import { UsageError } from '../../dev/runner/processes';

export function getChromiumLaunchOptions() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!executablePath)
    throw new UsageError(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.',
    );
  return {
    executablePath,
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-gpu',
    ],
  };
}
