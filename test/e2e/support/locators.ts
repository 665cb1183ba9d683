export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}

/** Covered screens stay in the DOM, so text and test id locators must exclude hidden matches. */
export function getVisibleText(scope, text, options) {
  return scope.getByText(text, options).filter({ visible: true });
}

export function getVisibleByTestId(scope, testId) {
  return scope.getByTestId(testId).filter({ visible: true });
}
