/** Asks after each change that another tab makes to the preferences, and starts afresh on a yes. */
export function reloadWhenOtherTab(hasChangedSomething: () => boolean): void {
  addEventListener('storage', () => hasChangedSomething() && location.reload());
}
