// Phones move between controls with their own screen readers; see the web twin.

export function pressOnSpace(_role: string | undefined): object {
  return {};
}

export function arrowKeyFocus(_itemSelector: string): object {
  return {};
}
