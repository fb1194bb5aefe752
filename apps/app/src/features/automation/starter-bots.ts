import type { Bot } from '@crm/core/automation';
import { useLingui } from '@lingui/react/macro';

const DAY_IN_MINUTES = 24 * 60;

export function useStarterBots(): (Omit<Bot, 'id' | 'active'> & { about: string })[] {
  const { t } = useLingui();
  const firstName = '{first_name}';
  return [
    {
      name: t`Welcome`,
      about: t`Answers at once, and asks what they need.`,
      steps: [
        {
          type: 'send',
          text: t`Thanks for writing! Tell us what you are looking for, and one of us will be right with you.`,
        },
        { type: 'waitReply', timeoutMinutes: DAY_IN_MINUTES },
        { type: 'createTask', text: t`Answer ${firstName}`, dueInMinutes: 15 },
      ],
    },
    {
      name: t`Qualify`,
      about: t`Finds out how soon they want to buy.`,
      steps: [
        {
          type: 'ask',
          text: t`When are you thinking of buying?`,
          choices: [{ label: t`This week` }, { label: t`Just looking`, goTo: 5 }],
          timeoutMinutes: DAY_IN_MINUTES,
        },
        { type: 'tag', tag: t`Hot` },
        { type: 'createTask', text: t`Call ${firstName}, who is ready to buy`, dueInMinutes: 30 },
        { type: 'send', text: t`Great! One of us will be in touch shortly.` },
        { type: 'end' },
        {
          type: 'send',
          text: t`No rush. Leave your e-mail address and we will send you our catalogue.`,
        },
        { type: 'waitReply', saveTo: 'email', timeoutMinutes: DAY_IN_MINUTES },
        {
          type: 'createTask',
          text: t`Send ${firstName} the catalogue`,
          dueInMinutes: DAY_IN_MINUTES,
        },
      ],
    },
    {
      name: t`Follow up`,
      about: t`Nudges someone who went quiet, then hands over to you.`,
      steps: [
        { type: 'send', text: t`Hi ${firstName}, did you get a chance to think it over?` },
        { type: 'waitReply', timeoutMinutes: 2 * DAY_IN_MINUTES, timeoutGoTo: 3 },
        { type: 'end' },
        { type: 'createTask', text: t`Call ${firstName}, who has not answered`, dueInMinutes: 60 },
      ],
    },
  ];
}
