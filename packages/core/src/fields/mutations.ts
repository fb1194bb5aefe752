export { defineField } from './define-field.ts';
export { setField } from './set-field.ts';
