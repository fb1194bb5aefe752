export { saveLayout } from './layout.ts';
