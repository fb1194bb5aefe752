import { availableParallelism } from 'node:os';
import { styleText } from 'node:util';
import { TaskError } from '../support/run.ts';
import type { Step } from './steps.ts';

interface Selection {
  steps: [name: string, step: Step][];
  toolArgs: string[];
}

/** Leading words name steps, none meaning all. What follows a single step goes to its tool. */
function select(all: Record<string, Step>, args: string[]): Selection {
  const firstOther = args.findIndex((arg) => !Object.hasOwn(all, arg));
  const names = firstOther === -1 ? args : args.slice(0, firstOther);
  const toolArgs = args.slice(names.length);
  const steps = Object.entries(all).filter(([name]) => names.length === 0 || names.includes(name));
  if (toolArgs.length > 0 && steps.length > 1) {
    const known = Object.keys(all).join(', ');
    throw new TaskError(`"${toolArgs.join(' ')}" is not a step. The steps are ${known}.`);
  }
  return { steps, toolArgs };
}

/** Runs the chosen steps side by side. A failure stops no other step, so one run shows them all. */
export async function runChecks(all: Record<string, Step>, args: string[]): Promise<void> {
  const { steps, toolArgs } = select(all, args);
  const setUps = new Map<() => Promise<void>, Promise<void>>();
  const failed: string[] = [];

  async function runStep(name: string, step: Step): Promise<void> {
    const start = performance.now();
    const label = (): string => `${name} (${((performance.now() - start) / 1000).toFixed(0)} s)`;
    try {
      for (const need of step.needs ?? []) {
        if (!setUps.has(need)) setUps.set(need, need());
        await setUps.get(need);
      }
      await step.run(toolArgs, steps.length === 1);
      console.log(`${styleText('green', '✓')} ${label()}`);
    } catch (error) {
      failed.push(name);
      console.log(`${styleText('red', '✗')} ${label()}`);
      console.log(error instanceof TaskError ? error.message : error);
    }
  }

  // The lanes share one iterator, so each takes the next step as it comes free.
  const waiting = steps.values();
  const lanes = Array.from({ length: availableParallelism() }, async () => {
    for (const [name, step] of waiting) await runStep(name, step);
  });
  await Promise.all(lanes);

  if (failed.length > 0) throw new TaskError(`Failed: ${failed.join(' ')}`);
}
