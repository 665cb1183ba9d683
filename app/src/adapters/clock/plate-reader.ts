import { ApiError, type ErrorCode } from '@shiftlark/api';
import NfcManager, {
  NfcAdapter,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';
import type { PlateReader } from './types';

const SCAN_OPTIONS = {
  alertMessage: 'Hold the top of your phone against the plate.',
  // Reader mode stops Android from passing the tag to another app.
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

/** Android unregisters a session 1 s after it is cancelled, which would end a scan started meanwhile. */
let sessionCleanup = Promise.resolve();

function closeSession(): void {
  sessionCleanup = sessionCleanup.then(() =>
    NfcManager.cancelTechnologyRequest(),
  );
}

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof NfcError.UnsupportedFeature) return 'nfc_unsupported';
  if (error instanceof NfcError.RadioDisabled) return 'nfc_disabled';
  return error instanceof NfcError.Timeout
    ? 'plate_not_found'
    : 'plate_read_failed';
}

async function scanTag(signal: AbortSignal): Promise<string | null> {
  if (!(await NfcManager.isSupported()))
    throw new ApiError('nfc_unsupported', 'The device has no NFC reader');
  if (!(await NfcManager.isEnabled()))
    throw new ApiError('nfc_disabled', 'The NFC adapter is disabled');
  await NfcManager.start();
  await sessionCleanup;
  if (signal.aborted) return null;
  signal.addEventListener('abort', closeSession);
  try {
    await NfcManager.requestTechnology(
      [NfcTech.NfcA, NfcTech.NfcV],
      SCAN_OPTIONS,
    );
    const tag = await NfcManager.getTag({ readNdef: false });
    if (!tag?.id) throw new ApiError('plate_read_failed', 'The tag has no id');
    return tag.id;
  } finally {
    signal.removeEventListener('abort', closeSession);
    closeSession();
  }
}

export const plateReader: PlateReader = {
  readPlateId: (signal) =>
    scanTag(signal).catch((error: unknown) => {
      if (error instanceof NfcError.UserCancel) return null;
      if (error instanceof ApiError) throw error;
      throw new ApiError(
        getErrorCode(error),
        `The NFC scan failed: ${String(error)}`,
      );
    }),
  async openSettings() {
    await NfcManager.goToNfcSetting();
  },
};
