export { deleteBot, deleteRule, saveBot, saveRule } from './editing.ts';
export { launchBot, stopBot } from './runs.ts';
