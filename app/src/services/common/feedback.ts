import { getErrorText } from '@shiftlark/api';
import { createStore } from './store';

export interface ConfirmationOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
  note?: { label: string; isRequired?: boolean; initialValue?: string };
}

export type ConfirmationResult = { note: string } | null;

export interface ConfirmationRequest extends ConfirmationOptions {
  id: number;
  resolve: (result: ConfirmationResult) => void;
}

export const snackbarStore = createStore<{ id: number; text: string } | null>(
  null,
);
export const confirmationStore = createStore<ConfirmationRequest | null>(null);

let lastId = 0;

export function showSnackbar(text: string): void {
  snackbarStore.setState({ id: ++lastId, text });
}

export function showError(error: unknown): void {
  showSnackbar(getErrorText(error));
}

/** Opens a dialog and resolves to `null` if it is cancelled or replaced by a later request. */
export function requestConfirmation(
  options: ConfirmationOptions,
): Promise<ConfirmationResult> {
  confirmationStore.getState()?.resolve(null);
  return new Promise((resolve) => {
    confirmationStore.setState({
      ...options,
      id: ++lastId,
      resolve(result) {
        confirmationStore.setState(null);
        resolve(result);
      },
    });
  });
}

export function dismissFeedback(): void {
  confirmationStore.getState()?.resolve(null);
  snackbarStore.setState(null);
}
