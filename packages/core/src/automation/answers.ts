import { setField } from '../fields/set-field.ts';
import { editAddresses, editContact } from '../leads/edit-contact.ts';
import type { Context } from '../mutation/context.ts';
import { runMutation } from '../mutation/mutation.ts';
import { Refusal } from '../mutation/refusal.ts';
import { termsOf } from '../search/terms.ts';

/** By its words, whatever their case and accents, or by its number in the list. */
export function matchChoice<Choice extends { label: string }>(
  choices: Choice[],
  answer: string,
): Choice | undefined {
  const words = (text: string): string => termsOf(text).join(' ') || text;
  const given = words(answer);
  return (
    choices.find(({ label }) => words(label) === given) ??
    choices.find((_, index) => String(index + 1) === given)
  );
}

/** An answer that does not fit its field is left in the chat, and the bot goes on. */
export async function saveAnswer(
  context: Context,
  leadId: string,
  target: string,
  answer: string,
): Promise<void> {
  try {
    if (answer) await save(context, leadId, target, answer);
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
  }
}

async function save(
  context: Context,
  leadId: string,
  target: string,
  answer: string,
): Promise<unknown> {
  switch (target) {
    case 'name':
    case 'company':
      return runMutation(context, editContact, { leadId, [target]: answer });
    // People answer in sentences: "Sure, it's ana@example.com."
    case 'email':
      return runMutation(context, editAddresses, {
        leadId,
        email: answer
          .split(/\s/)
          .find((word) => word.includes('@'))
          ?.replace(/[.,!]$/, ''),
      });
    case 'phone':
      return runMutation(context, editAddresses, {
        leadId,
        phone: /\+?\d[\d\s().-]{4,30}\d/.exec(answer)?.[0],
      });
    default: {
      const field = await context.store.get('customFields', target);
      // "1,500" and "1.500" mean different things in different places, so neither is guessed at.
      const isNumber = field?.type === 'number' && /^-?\d+([.,]\d{1,2})?$/.test(answer);
      const value = isNumber ? Number(answer.replace(',', '.')) : answer;
      return runMutation(context, setField, { leadId, fieldId: target, value });
    }
  }
}
