export { taskFormSchema } from './create-task.ts';
export * from './mutations.ts';
export * from './task.ts';
export { requireTask } from './edit-task.ts';
