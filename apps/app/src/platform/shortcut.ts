export function useShortcut(_key: string, _onPress: (() => void) | undefined): void {}
