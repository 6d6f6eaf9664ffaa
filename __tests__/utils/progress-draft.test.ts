import { buildTask, COMPLETED, IN_PROGRESS, TODAY } from '@/__tests__/support/progress';
import {
  changeDraftPercent,
  changeDraftPercentText,
  changeDraftStatus,
  createProgressDraft,
  getDraftErrors,
  isDraftDirty,
  type ProgressDraft,
} from '@/utils/progress-draft';

function typePercent(draft: ProgressDraft, ...percentTexts: string[]) {
  return percentTexts.reduce(
    (current, text) => changeDraftPercentText(current, text, TODAY),
    draft,
  );
}

it('does not reopen a completed activity while 100 is typed again', () => {
  const draft = typePercent(createProgressDraft(buildTask(COMPLETED)), '', '1', '10', '100');

  expect(draft.progress).toEqual(COMPLETED);
});

it('does not start an activity whose typed percent is corrected to 0', () => {
  const draft = typePercent(createProgressDraft(buildTask()), '5', '', '0');

  expect(isDraftDirty(draft)).toBe(false);
});

it('keeps invalid text and reports it', () => {
  const draft = typePercent(createProgressDraft(buildTask(IN_PROGRESS)), '140');

  expect(draft.percentText).toBe('140');
  expect(getDraftErrors(draft, TODAY).percent).toBe('Enter a whole percent from 0 to 100');
});

it.each(['completed', 'not_started'] as const)(
  'restores the progress after %s was chosen by mistake',
  (status) => {
    const mistakenDraft = changeDraftStatus(
      createProgressDraft(buildTask(IN_PROGRESS)),
      status,
      TODAY,
    );

    expect(changeDraftStatus(mistakenDraft, 'in_progress', TODAY).progress).toEqual(IN_PROGRESS);
  },
);

it('keeps the saved actual start when Not started is corrected to Completed', () => {
  const mistakenDraft = changeDraftStatus(
    createProgressDraft(buildTask(IN_PROGRESS)),
    'not_started',
    TODAY,
  );

  const draft = changeDraftStatus(mistakenDraft, 'completed', TODAY);

  expect(draft.progress.actualStart).toBe(IN_PROGRESS.actualStart);
});

it('keeps the saved actual start when a percent follows Not started', () => {
  const mistakenDraft = changeDraftStatus(
    createProgressDraft(buildTask(IN_PROGRESS)),
    'not_started',
    TODAY,
  );

  expect(changeDraftPercent(mistakenDraft, 50, TODAY).progress.actualStart).toBe(
    IN_PROGRESS.actualStart,
  );
});

it('reports a finish before the start at the actual finish', () => {
  const draft = createProgressDraft(buildTask(), { ...COMPLETED, actualFinish: '2021-02-01' });

  expect(getDraftErrors(draft, TODAY).actualFinish).toBe(
    'Actual finish is before the actual start',
  );
});
