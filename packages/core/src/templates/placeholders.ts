import type { Lead } from '../leads/lead.ts';
import type { Reader } from '../store/store.ts';

/** Each known placeholder's value for one lead, by its name in lower case. */
export type PlaceholderSubject = ReadonlyMap<string, string>;

export async function placeholderSubject(reader: Reader, lead: Lead): Promise<PlaceholderSubject> {
  const contact = await reader.get('contacts', lead.contactId);
  const owner = lead.ownerMemberId ? await reader.get('members', lead.ownerMemberId) : undefined;
  const fields = await reader.all('customFields');
  return new Map([
    ...fields.map(({ id, name }) => [name.toLowerCase(), String(lead.fields[id] ?? '')] as const),
    ['name', contact?.name ?? ''],
    ['first_name', contact?.name.split(/\s/)[0] ?? ''],
    ['company', contact?.company ?? ''],
    ['owner', owner?.name ?? ''],
  ]);
}

/** An unknown placeholder stays as written. `empty` lists the known ones that had no value. */
export function fillPlaceholders(
  template: string,
  subject: PlaceholderSubject,
): { text: string; empty: string[] } {
  const empty = new Set<string>();
  const text = template.replace(/\{([^{}]+)\}/g, (written, name: string) => {
    const value = subject.get(name.toLowerCase());
    if (value === '') empty.add(written);
    return value ?? written;
  });
  return { text, empty: [...empty] };
}
