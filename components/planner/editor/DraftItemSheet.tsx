import type { ReactElement, ReactNode } from 'react';

import { FormSheet } from '@/components/planner/FormSheet';
import { Button } from '@/components/ui';
import { text } from '@/locales';

interface DraftItemSheetProps {
  title: string;
  subtitle?: string;
  removeLabel: string;
  isDirty: boolean;
  onSave: () => void;
  /** Undefined for an item that is not in the list yet. */
  onRemove?: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** Edits one item of a list in the activity form. The item is stored when that form is saved. */
export function DraftItemSheet({
  removeLabel,
  onRemove,
  children,
  ...sheetProps
}: DraftItemSheetProps): ReactElement {
  return (
    <FormSheet {...sheetProps} saveLabel={text.common.done}>
      {children}
      {onRemove && <Button variant="destructive" label={removeLabel} onPress={onRemove} />}
    </FormSheet>
  );
}
