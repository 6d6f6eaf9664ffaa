import type { ReactElement } from 'react';

import { Button, FieldError, Stack } from '@/components/ui';
import type { Timesheet } from '@/domain/records';
import { useApproveTimesheets } from '@/hooks/use-approvals';
import { useSavedFeedback } from '@/hooks/use-saved-feedback';
import { text } from '@/locales';
import { formatErrorCause } from '@/utils/format-text';

interface ApproveButtonProps {
  label: string;
  timesheets: readonly Timesheet[];
  isFlexible?: boolean;
  onApproved?: () => void;
}

export function ApproveButton({
  label,
  timesheets,
  isFlexible,
  onApproved,
}: ApproveButtonProps): ReactElement {
  const showSavedFeedback = useSavedFeedback();
  const mutation = useApproveTimesheets();

  // An approval unmounts this button, after which a callback passed to `mutate` would not run.
  async function approveTimesheets(): Promise<void> {
    try {
      await mutation.mutateAsync(timesheets);
    } catch {
      // `mutation.error` reports the cause.
      return;
    }
    showSavedFeedback({ message: text.timesheets.approvals.approvedToast(timesheets.length) });
    onApproved?.();
  }

  return (
    <Stack isFlexible={isFlexible}>
      <FieldError message={mutation.error && formatErrorCause(mutation.error)} />
      <Button
        icon="checkmark"
        label={label}
        isLoading={mutation.isPending}
        onPress={() => void approveTimesheets()}
      />
    </Stack>
  );
}
