import fc from 'fast-check';
import { inspect } from 'node:util';
import { expectGuarantees } from './guarantees';
import type { Model } from './model-state';
import type { Scenario } from './scenario';

export type Step = fc.AsyncCommand<Model, Scenario>;

/**
 * Generates steps that apply `action` to one item of `listTargets`, with one of `options` if it has any, and then
 * check the guarantees. A step without a target is skipped.
 */
export function defineStep<Target, Option>(
  weight: number,
  action: (scenario: Scenario, target: Target, option: Option) => Promise<unknown>,
  listTargets: (model: Model) => Target[],
  options: readonly Option[] = [],
): fc.WeightedArbitrary<Step> {
  function createStep([targetIndex, optionIndex]: [number, number]): Step {
    return {
      check: (model) => listTargets(model).length > 0,
      run: async (model, scenario) => {
        const targets = listTargets(model);
        const target = targets[targetIndex % targets.length]!;
        const option = options[optionIndex % options.length]!;
        const argumentText = inspect([target, option], { depth: 1, breakLength: Infinity, compact: true });
        scenario.stepLog.push(`${model.now} s: ${action.name} ${argumentText}`);
        scenario.reachedSteps.push(action.name, `${action.name}:${listTargets.name}`);
        await action(scenario, target, option);
        await expectGuarantees(scenario);
      },
      toString: () => action.name,
    };
  }

  return { weight, arbitrary: fc.tuple(fc.nat(), fc.nat()).map(createStep) };
}
