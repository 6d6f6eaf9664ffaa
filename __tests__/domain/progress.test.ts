import fc from 'fast-check';

import {
  buildTask,
  COMPLETED,
  IN_PROGRESS,
  NOT_STARTED,
  TODAY,
} from '@/__tests__/support/progress';
import { validateChangedActuals } from '@/domain/actual-dates';
import {
  calculateDurationPercent,
  changeActualFinish,
  changeActualStart,
  changePercent,
  changeRemainingHours,
  changeStatus,
  resolveCompletedAt,
  validateProgress,
  validateProgressEdit,
} from '@/domain/progress';
import { ACTIVITY_STATUSES, type Progress } from '@/domain/records';

const NOW = '2027-03-10T15:00:00.000Z';
const task = buildTask();
const durationTask = buildTask({ percentCompleteType: 'duration' });
const milestone = buildTask({ type: 'milestone', originalDurationHours: 0 });

describe('changeStatus', () => {
  it('defaults the actual start to today when starting', () => {
    expect(changeStatus(NOT_STARTED, task, 'in_progress', TODAY).actualStart).toBe(TODAY);
  });

  it('forces 100% and no remaining duration when completing, and keeps the actual start', () => {
    expect(changeStatus(IN_PROGRESS, task, 'completed', TODAY)).toMatchObject({
      percentComplete: 100,
      remainingHours: 0,
      actualStart: IN_PROGRESS.actualStart,
      actualFinish: TODAY,
    });
  });

  it('sets both actual dates when completing a not-started activity', () => {
    const progress = changeStatus(NOT_STARTED, task, 'completed', TODAY);

    expect(progress).toMatchObject({ actualStart: TODAY, actualFinish: TODAY });
  });

  it('clears the actual finish and completedAt when reopening', () => {
    const progress = changeStatus(COMPLETED, task, 'in_progress', TODAY);

    expect(progress).toMatchObject({ actualFinish: null, completedAt: null });
  });

  it('restores the original duration when resetting to not started', () => {
    expect(changeStatus(COMPLETED, task, 'not_started', TODAY)).toEqual(NOT_STARTED);
  });
});

describe('changePercent', () => {
  it('starts a not-started activity above 0%', () => {
    const progress = changePercent(NOT_STARTED, task, 1, TODAY);

    expect(progress).toMatchObject({ status: 'in_progress', actualStart: TODAY });
  });

  it('leaves a not-started activity alone at 0%', () => {
    expect(changePercent(NOT_STARTED, task, 0, TODAY)).toEqual(NOT_STARTED);
  });

  it('does not complete the activity at 100%', () => {
    expect(changePercent(IN_PROGRESS, task, 100, TODAY).status).toBe('in_progress');
  });

  it('reopens a completed activity below 100%', () => {
    const progress = changePercent(COMPLETED, task, 90, TODAY);

    expect(progress).toMatchObject({ status: 'in_progress', actualFinish: null });
  });

  it('keeps the remaining duration of a physical percent', () => {
    expect(changePercent(IN_PROGRESS, task, 75, TODAY).remainingHours).toBe(24);
  });

  it('derives the remaining duration of a duration percent', () => {
    expect(changePercent(IN_PROGRESS, durationTask, 75, TODAY).remainingHours).toBe(10);
  });
});

describe('changeRemainingHours', () => {
  it('keeps a physical percent', () => {
    expect(changeRemainingHours(IN_PROGRESS, task, 4, TODAY).percentComplete).toBe(40);
  });

  it('derives a duration percent and keeps the exact hours', () => {
    const progress = changeRemainingHours(IN_PROGRESS, durationTask, 7.5, TODAY);

    expect(progress).toMatchObject({ percentComplete: 81, remainingHours: 7.5 });
  });
});

it.each([
  [320, 224, 30],
  [40, 60, 0],
  [0, 0, 0],
])(
  'calculates the duration percent of %d h with %d h remaining as %d',
  (original, remaining, expected) => {
    expect(calculateDurationPercent(original, remaining)).toBe(expected);
  },
);

describe('actual dates', () => {
  it('starts the activity with an actual start', () => {
    expect(changeActualStart(NOT_STARTED, task, '2027-03-08').status).toBe('in_progress');
  });

  it('completes a not-started activity on its actual finish, not on today', () => {
    const progress = changeActualFinish(NOT_STARTED, task, '2027-03-08');

    expect(progress).toMatchObject({ status: 'completed', actualStart: '2027-03-08' });
  });

  it('moves both dates of a milestone together', () => {
    const progress = changeActualStart(COMPLETED, milestone, '2027-03-08');

    expect(progress).toMatchObject({ actualStart: '2027-03-08', actualFinish: '2027-03-08' });
  });

  it.each([
    ['actualStart', 'future_actual_start'],
    ['actualFinish', 'future_actual_finish'],
  ])('refuses a new %s after today', (field, expectedCode) => {
    const dates = { ...IN_PROGRESS, [field]: '2027-03-11' };

    expect(validateChangedActuals(dates, IN_PROGRESS, TODAY)?.code).toBe(expectedCode);
  });

  it('accepts a future date that is already saved', () => {
    const dates = { actualStart: '2027-03-11', actualFinish: null };

    expect(validateChangedActuals(dates, dates, TODAY)).toBeNull();
  });
});

describe('resolveCompletedAt', () => {
  it('uses the current time for work finished today', () => {
    const progress = changeActualFinish(IN_PROGRESS, task, TODAY);

    expect(resolveCompletedAt(progress, TODAY, NOW).completedAt).toBe(NOW);
  });

  it('uses the end of the local finish day for back-dated work', () => {
    const progress = changeActualFinish(COMPLETED, task, '2027-03-08');

    const { completedAt } = resolveCompletedAt(progress, TODAY, NOW);

    expect(completedAt).toBe(new Date(2027, 2, 8, 23, 59, 59, 999).toISOString());
  });

  it('keeps an existing value', () => {
    expect(resolveCompletedAt(COMPLETED, TODAY, NOW)).toEqual(COMPLETED);
  });
});

describe('validation', () => {
  it.each([
    ['finish_before_start', { ...COMPLETED, actualFinish: '2021-02-28' }],
    ['actual_start_required', { ...COMPLETED, actualStart: null }],
    ['inconsistent_progress', { ...IN_PROGRESS, actualStart: null }],
    ['inconsistent_progress', { ...NOT_STARTED, percentComplete: 5 }],
    ['inconsistent_progress', { ...COMPLETED, remainingHours: 8 }],
    ['invalid_percent', { ...IN_PROGRESS, percentComplete: 101 }],
    ['invalid_percent', { ...IN_PROGRESS, percentComplete: 12.5 }],
    ['invalid_remaining_hours', { ...IN_PROGRESS, remainingHours: -1 }],
    ['invalid_remaining_hours', { ...IN_PROGRESS, remainingHours: NaN }],
  ])('reports %s for %j', (expectedCode, progress) => {
    expect(validateProgress(progress)?.code).toBe(expectedCode);
  });

  it('refuses any edit of a summary activity', () => {
    const summary = buildTask({ type: 'summary' });

    expect(validateProgressEdit(IN_PROGRESS, summary)?.code).toBe('summary_read_only');
  });

  it('refuses a partial percent on a milestone', () => {
    expect(validateProgressEdit(IN_PROGRESS, milestone)?.code).toBe('milestone_has_no_percent');
  });

  it('accepts the result of any sequence of status and percent changes', () => {
    const change = fc.oneof(fc.constantFrom(...ACTIVITY_STATUSES), fc.nat(100));
    fc.assert(
      fc.property(fc.constantFrom(task, durationTask), fc.array(change), (settings, changes) => {
        const progress = changes.reduce<Progress>(
          (current, value) =>
            typeof value === 'number'
              ? changePercent(current, settings, value, TODAY)
              : changeStatus(current, settings, value, TODAY),
          NOT_STARTED,
        );

        expect(validateProgressEdit(resolveCompletedAt(progress, TODAY, NOW), settings)).toBeNull();
      }),
    );
  });
});
