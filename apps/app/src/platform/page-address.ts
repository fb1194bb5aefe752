/** The address that the app was served from. A phone app has none, and asks for its server's. */
export function pageAddress(): string | undefined {
  return undefined;
}
