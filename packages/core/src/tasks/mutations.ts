export { createTask } from './create-task.ts';
export { deleteTask, editTask } from './edit-task.ts';
