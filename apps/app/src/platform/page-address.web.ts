export function pageAddress(): string | undefined {
  return location.href;
}
