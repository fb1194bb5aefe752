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
import { automation } from './automation/subject.ts';
import { billing } from './billing/subject.ts';
import { dashboard } from './dashboard/subject.ts';
import { fields } from './fields/subject.ts';
import { files } from './files/subject.ts';
import { inbox } from './inbox/subject.ts';
import { mail } from './mail/subject.ts';
import { search } from './search/subject.ts';
import { tasks } from './tasks/subject.ts';
import { team } from './team/subject.ts';

export const subjects: Subject[] = [
  auth,
  accounts,
  team,
  billing,
  mail,
  pipelines,
  leads,
  fields,
  timeline,
  tasks,
  dashboard,
  search,
  files,
  messaging,
  channels,
  sandbox,
  // Before automation, so that a rule's template knows the lead's owner.
  inbox,
  automation,
  sync,
];
