import type { EntryBase } from '../timeline/entry.ts';

export interface LeadCreated extends EntryBase {
  kind: 'created';
  stageId: string;
}

export interface StageChange extends EntryBase {
  kind: 'stageChange';
  fromStageId: string;
  toStageId: string;
  /** The names at the time, since history outlives a stage. */
  fromStageName: string;
  toStageName: string;
  /** A move made later had already arrived, so this one changed nothing. */
  superseded: boolean;
}

export interface Assignment extends EntryBase {
  kind: 'assignment';
  ownerMemberId: string | null;
}

/** An edit that arrived after a later one to the same field. It is kept so that nothing typed is lost. */
export interface LostEdit extends EntryBase {
  kind: 'lostEdit';
  /** A field of the lead or its contact, or a custom field's id. */
  field: string;
  value: string | number | boolean | null;
}

/** Keeps what a merged contact was called, and what its lead was worth if that was joined too. */
export interface Merge extends EntryBase {
  kind: 'merge';
  name: string;
  company: string | null;
  joined: { value: number; currency: string; title: string | null } | null;
}

export type LeadEntry = LeadCreated | StageChange | Assignment | LostEdit | Merge;
