/** Phones leave a screen with Back, which the navigator handles. */
export function useEscapeKey(_onEscape: (() => void) | undefined): void {}
