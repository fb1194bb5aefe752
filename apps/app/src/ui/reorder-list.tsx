export { default as ReorderList } from './draggable-list';
