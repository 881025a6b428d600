export function getButton(scope, name) {
  return scope.getByRole('button', {name, exact: true});
}

export function pressButton(scope, name) {
  return getButton(scope, name).click();
}

export function readStorage(page) {
  return page.evaluate(() => JSON.stringify(localStorage));
}
