import { ConsoleApp } from '@shiftlark/admin/src/ConsoleApp';
import { createConsoleAuth } from '@shiftlark/admin/src/services/auth/create-console-auth';
import { connectAuthEmulator } from 'firebase/auth';
import { createRoot } from 'react-dom/client';
import { DEV_FIREBASE_OPTIONS, FUNCTIONS_PATH } from '../gateway-contract';

const auth = createConsoleAuth(DEV_FIREBASE_OPTIONS);
connectAuthEmulator(auth, location.origin, { disableWarnings: true });

createRoot(document.body.appendChild(document.createElement('div'))).render(
  <ConsoleApp auth={auth} functionsUrl={location.origin + FUNCTIONS_PATH} />,
);
