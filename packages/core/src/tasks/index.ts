export { taskFormSchema } from './create-task.ts';
export * from './mutations.ts';
export * from './task.ts';
