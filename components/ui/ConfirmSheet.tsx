import type { ReactElement, ReactNode } from 'react';

import type { DiscardGuard } from '@/hooks/use-discard-guard';
import { text } from '@/locales';

import { Button } from './Button';
import { FieldError } from './Field';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactElement | null {
  if (!props.isVisible) {
    return null;
  }
  const footer = (
    <>
      <Button
        label={props.confirmLabel}
        variant={props.isDestructive ? 'destructive' : 'primary'}
        isLoading={props.isLoading}
        onPress={props.onConfirm}
      />
      <Button
        label={props.cancelLabel ?? text.common.cancel}
        variant="secondary"
        onPress={props.onCancel}
      />
    </>
  );
  return (
    <SheetFrame title={props.title} onClose={props.onCancel} footer={footer}>
      {props.message ? <Text color="onSurfaceVariant">{props.message}</Text> : null}
      {props.children}
      <FieldError message={props.error} />
    </SheetFrame>
  );
}

interface DiscardSheetProps {
  guard: Omit<DiscardGuard, 'allowLeaving'>;
  title?: string;
  message?: string;
}

export function DiscardSheet({
  guard,
  title = text.common.discardTitle,
  message = text.common.discardMessage,
}: DiscardSheetProps): ReactElement {
  return (
    <ConfirmSheet
      isVisible={guard.isAsking}
      isDestructive
      title={title}
      message={message}
      confirmLabel={text.common.discard}
      cancelLabel={text.common.keepEditing}
      onConfirm={guard.discardChanges}
      onCancel={guard.keepEditing}
    />
  );
}
