import { validatePercent } from './progress';
import type { Step } from './records';
import type { RuleViolation } from './rule-violation';

/** A step's progress patch carries both fields. */
export type StepProgress = Pick<Step, 'percent' | 'completed'>;

export function createStepProgress(percent: number): StepProgress {
  return { percent, completed: percent === 100 };
}

export function validateStepProgress(progress: StepProgress): RuleViolation | null {
  if (progress.completed !== (progress.percent === 100)) {
    return { code: 'inconsistent_step', message: 'A step is done exactly when it is at 100%' };
  }
  return validatePercent(progress.percent);
}

/** Steps count equally when all weights are 0. The result is 100 only when every step is done. */
export function calculateWeightedPercent(steps: Pick<Step, 'percent' | 'weight'>[]): number {
  const hasWeights = steps.some((step) => step.weight > 0);
  let totalWeight = 0;
  let weightedSum = 0;
  for (const step of steps) {
    const weight = hasWeights ? step.weight : 1;
    totalWeight += weight;
    weightedSum += weight * step.percent;
  }
  const maxPercent = steps.every((step) => step.percent === 100) ? 100 : 99;
  return totalWeight === 0 ? 0 : Math.min(maxPercent, Math.round(weightedSum / totalWeight));
}
