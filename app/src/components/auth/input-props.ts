import Mail from 'lucide-react-native/icons/mail';

export const EMAIL_INPUT_PROPS = {
  label: 'Email',
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** Returns props that make the return key call `focusNextField` and keep the keyboard open. */
export function createNextFieldProps(focusNextField: () => void) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: focusNextField,
  } as const;
}
