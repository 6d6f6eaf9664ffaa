import { type ReactElement, useState } from 'react';

import { DiscardSheet } from './ConfirmSheet';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

interface SheetProps extends Omit<SheetFrameProps, 'nestedSheets'> {
  isVisible: boolean;
  /** Asks before the scrim, the close button or Android's back action discards the input. */
  isDirty?: boolean;
}

/** A bottom sheet. To open a second sheet above it, render that one among its children. */
export function Sheet({
  isVisible,
  isDirty = false,
  onClose,
  ...props
}: SheetProps): ReactElement | null {
  const [isAsking, setIsAsking] = useState(false);
  if (!isVisible) {
    return null;
  }
  const guard = {
    isAsking,
    keepEditing: () => setIsAsking(false),
    discardChanges: () => {
      setIsAsking(false);
      onClose();
    },
  };
  return (
    <SheetFrame
      {...props}
      onClose={() => (isDirty ? setIsAsking(true) : onClose())}
      nestedSheets={<DiscardSheet guard={guard} />}
    />
  );
}
