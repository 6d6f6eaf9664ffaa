import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Banner, Button, FieldError, FormTextField, Sheet } from '@/components/ui';
import type { Timesheet } from '@/domain/records';
import { validateTimesheetTransition } from '@/domain/timesheets';
import { useRejectTimesheet } from '@/hooks/use-approvals';
import { useSavedFeedback } from '@/hooks/use-saved-feedback';
import { text } from '@/locales';
import { formatDateRange } from '@/utils/format-date';
import { formatErrorCause } from '@/utils/format-text';

interface RejectSheetProps {
  /** The timesheet as it was when the sheet opened. */
  timesheet: Timesheet;
  ownerName: string;
  onRejected: () => void;
  onClose: () => void;
}

export function RejectSheet({
  timesheet,
  ownerName,
  onRejected,
  onClose,
}: RejectSheetProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { comment: '' } });
  const showSavedFeedback = useSavedFeedback();
  const { approvals } = text.timesheets;
  const mutation = useRejectTimesheet();

  function confirmRejection(): void {
    showSavedFeedback({ message: approvals.rejectedToast });
    onRejected();
  }

  const submitForm = handleSubmit(({ comment }) =>
    mutation.mutate({ timesheet, comment }, { onSuccess: confirmRejection }),
  );
  return (
    <Sheet
      isVisible
      title={approvals.rejectTitle(ownerName)}
      subtitle={formatDateRange(timesheet.periodStart, timesheet.periodEnd)}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="destructive"
          label={approvals.rejectConfirm}
          isLoading={mutation.isPending}
          onPress={() => void submitForm()}
        />
      }
    >
      {timesheet.state === 'approved' && (
        <Banner tone="warning" message={approvals.approvedWarning} />
      )}
      <FormTextField
        control={control}
        name="comment"
        rules={{
          validate: (comment) =>
            validateTimesheetTransition(timesheet.state, 'rejected', comment)?.message,
        }}
        label={approvals.comment}
        hint={approvals.commentHint}
        multiline
        autoFocus
      />
      <FieldError message={mutation.error && formatErrorCause(mutation.error)} />
    </Sheet>
  );
}
