// Shared by the dev gateway (Node) and the dev entry points (browser, phone).

export const DEV_PROJECT_ID = 'demo-shiftlark';
export const DEV_GATEWAY_PORT = 4400;

/** The emulators accept any API key. */
export const DEV_FIREBASE_OPTIONS = {
  projectId: DEV_PROJECT_ID,
  apiKey: 'emulator',
};

export const FUNCTIONS_PATH = '/functions';
export const CONSOLE_PATH = '/console/';

/** An element of `GET /dev-api/logins`. */
export interface TestLogin {
  name: string;
  description: string;
  orgCode: string;
  email: string;
  password: string;
}

/** An element of `GET /dev-api/mail`, which lists the newest first. */
export interface SentMail {
  id: string;
  to: string;
  subject: string;
  text: string;
  sentAt: string;
}
