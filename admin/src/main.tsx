import type { FirebaseOptions } from 'firebase/app';
import { createRoot } from 'react-dom/client';
import { ConsoleApp } from './ConsoleApp';
import { createConsoleAuth } from './services/auth/create-console-auth';

// The `console` function adds this element to index.html.
const settingsJson = document
  .querySelector('meta[name="shiftlark-settings"]')
  ?.getAttribute('content');
if (!settingsJson)
  throw new Error('The page has no <meta name="shiftlark-settings"> element');

const { firebaseOptions, functionsUrl } = JSON.parse(
  decodeURIComponent(settingsJson),
) as {
  firebaseOptions: FirebaseOptions;
  functionsUrl: string;
};

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <ConsoleApp
    auth={createConsoleAuth(firebaseOptions)}
    functionsUrl={functionsUrl}
  />,
);
