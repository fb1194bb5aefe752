import type { RuleAction, Step } from '@crm/core/automation';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const actionNames: Record<(Step | RuleAction)['type'], MessageDescriptor> = {
  send: msg`Send a message`,
  waitReply: msg`Wait for a reply`,
  ask: msg`Ask with choices`,
  setStage: msg`Move to a stage`,
  createTask: msg`Create a task`,
  assign: msg`Assign`,
  tag: msg`Add a tag`,
  end: msg`End the bot`,
  launchBot: msg`Launch a bot`,
  sendTemplate: msg`Send a template`,
};
