import type { Subject } from './subject.ts';

export const subjects: Subject[] = [];
