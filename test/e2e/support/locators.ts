export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(scope, name) {
  return scope.getByRole('heading', { name, exact: true });
}
