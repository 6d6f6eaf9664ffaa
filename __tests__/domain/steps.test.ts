import { calculateWeightedPercent, createStepProgress, validateStepProgress } from '@/domain/steps';

it.each([
  [99, false],
  [100, true],
])('sets completed at %d percent to %s', (percent, completed) => {
  expect(createStepProgress(percent)).toEqual({ percent, completed });
});

it.each([
  ['inconsistent_step', { percent: 50, completed: true }],
  ['inconsistent_step', { percent: 100, completed: false }],
  ['invalid_percent', { percent: 120, completed: false }],
])('reports %s for %j', (expectedCode, progress) => {
  expect(validateStepProgress(progress)?.code).toBe(expectedCode);
});

describe('calculateWeightedPercent', () => {
  function buildSteps(...pairs: [weight: number, percent: number][]) {
    return pairs.map(([weight, percent]) => ({ weight, percent }));
  }

  it('weights each step', () => {
    expect(calculateWeightedPercent(buildSteps([3, 100], [1, 0]))).toBe(75);
  });

  it('counts steps equally when all weights are 0', () => {
    expect(calculateWeightedPercent(buildSteps([0, 100], [0, 0]))).toBe(50);
  });

  it('does not round up to 100 while a step is open', () => {
    expect(calculateWeightedPercent(buildSteps([1000, 100], [1, 0]))).toBe(99);
  });

  it('is 100 when every step is done', () => {
    expect(calculateWeightedPercent(buildSteps([0.1, 100], [0.2, 100]))).toBe(100);
  });

  it('is 0 without steps', () => {
    expect(calculateWeightedPercent([])).toBe(0);
  });
});
