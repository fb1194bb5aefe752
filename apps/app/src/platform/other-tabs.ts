/** A phone app runs once. */
export function reloadWhenOtherTab(_hasChangedSomething: () => boolean): void {}
