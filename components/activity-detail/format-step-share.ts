import type { Step } from '@/domain/records';
import { text } from '@/locales';
import { formatPercent } from '@/utils/format-number';

/** Returns the step's part of the weighted total, or null when all `steps` count equally. */
export function formatStepShare(step: Step, steps: Step[]): string | null {
  if (steps.every(({ weight }) => weight === step.weight)) {
    return null;
  }
  const totalWeight = steps.reduce((total, { weight }) => total + weight, 0);
  return text.activityDetail.steps.share(formatPercent((100 * step.weight) / totalWeight));
}
