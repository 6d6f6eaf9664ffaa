import type { ReactElement, ReactNode } from 'react';

import { Sheet } from '@/components/ui';

import { SaveFooter, type SaveFooterProps } from './SaveFooter';

interface FormSheetProps extends SaveFooterProps {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A form in a sheet, open while it is mounted. */
export function FormSheet({
  title,
  subtitle,
  isDirty,
  onClose,
  children,
  ...footerProps
}: FormSheetProps): ReactElement {
  return (
    <Sheet
      isVisible
      title={title}
      subtitle={subtitle}
      isDirty={isDirty}
      onClose={onClose}
      footer={<SaveFooter {...footerProps} />}
    >
      {children}
    </Sheet>
  );
}
