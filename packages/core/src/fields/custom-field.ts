import { z } from 'zod';
import { textSchema } from '../values/text.ts';

export const fieldTypes = ['text', 'number', 'date', 'choice'] as const;

export const MAX_CUSTOM_FIELDS = 50;

export interface CustomField {
  id: string;
  /** Unique in the account, whatever its case: placeholders, files and the API name a field by it. */
  name: string;
  type: (typeof fieldTypes)[number];
  /** Empty unless it is a choice. */
  choices: string[];
  order: number;
}

/** A date is a calendar day, such as `2027-01-31`, and so has no time zone. */
export type FieldValue = string | number;

export function valueSchemaOf({ type, choices }: CustomField): z.ZodType<FieldValue> {
  switch (type) {
    case 'text':
      return textSchema.max(2000, /* i18n */ 'Use at most 2,000 characters.');
    case 'number':
      return z.number(/* i18n */ 'Enter a number.');
    case 'date':
      return z.iso.date(/* i18n */ 'Enter a date such as 2027-01-31.');
    case 'choice':
      return z.enum(choices, /* i18n */ 'Pick one of the choices.');
  }
}
