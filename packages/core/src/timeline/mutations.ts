export { addNote } from './add-note.ts';
export { logCall } from './log-call.ts';
