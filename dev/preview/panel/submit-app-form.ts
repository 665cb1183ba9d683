/** Types `valuesByLabel` into the app's inputs and presses Enter in the last. Returns false if one is not on screen. */
export function submitAppForm(valuesByLabel: Record<string, string>): boolean {
  let input: HTMLInputElement | null = null;
  for (const [label, value] of Object.entries(valuesByLabel)) {
    input = document.querySelector<HTMLInputElement>(
      `.phone input[aria-label="${label}"]`,
    );
    if (!input?.checkVisibility()) return false;
    // React ignores an input event if the value was assigned through its own setter on the element.
    Reflect.set(HTMLInputElement.prototype, 'value', value, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }
  input?.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
  return true;
}
