import { accounts } from './accounts/subject.ts';
import { auth } from './auth/subject.ts';
import { sandbox } from './channels/sandbox/subject.ts';
import { channels } from './channels/subject.ts';
import { leads } from './leads/subject.ts';
import { messaging } from './messaging/subject.ts';
import { pipelines } from './pipelines/subject.ts';
import type { Subject } from './subject.ts';
import { sync } from './sync/subject.ts';
import { timeline } from './timeline/subject.ts';

export const subjects: Subject[] = [
  auth,
  accounts,
  pipelines,
  leads,
  timeline,
  messaging,
  channels,
  sandbox,
  sync,
];
