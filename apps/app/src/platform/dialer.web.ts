/** In the same tab, which the dialer leaves in place; a new one would stay behind, blank. */
export function dial(link: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: link }).click();
  return Promise.resolve();
}
