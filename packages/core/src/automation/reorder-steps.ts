import type { Step } from './bot.ts';

/**
 * The steps at `indexes`, in that order, with each jump still pointing at the step it did.
 * A jump to a step that is left out is cleared.
 */
export function pickSteps(steps: Step[], indexes: number[]): Step[] {
  const follow = (to: number | null | undefined): number | null =>
    typeof to === 'number' && indexes.includes(to) ? indexes.indexOf(to) : null;
  return indexes.flatMap((index): Step | never[] => {
    const step = steps[index];
    if (step?.type !== 'ask' && step?.type !== 'waitReply') return step ?? [];
    const moved = { ...step, timeoutGoTo: follow(step.timeoutGoTo) };
    return moved.type === 'ask'
      ? {
          ...moved,
          choices: moved.choices.map((choice) => ({ ...choice, goTo: follow(choice.goTo) })),
        }
      : moved;
  });
}
