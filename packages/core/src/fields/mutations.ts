export { defineField, deleteField } from './define-field.ts';
export { setField } from './set-field.ts';
