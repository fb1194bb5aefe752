/** A phone app is on the device already, and its store updates it. */
export const opensOffline: boolean = true;

export function keepAppFresh(): void {}
