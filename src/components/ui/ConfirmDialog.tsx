import type { ReactElement, ReactNode } from 'react';
import { useRequest } from '@/hooks';
import { getRequestErrorMessage } from '@/i18n';
import { Dialog } from './Dialog';
import { Notice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  tone?: 'danger' | 'neutral';
  isConfirmDisabled?: boolean;
  closeLabel?: string;
  /** The dialog closes when this resolves. If it rejects, the dialog stays open and shows the error. */
  onConfirm: () => unknown;
  describeError?: (error: Error) => { title?: string; message?: string };
  onClose: () => void;
  children?: ReactNode;
}

/** Asks before one action, runs it once, and cannot be dismissed while it runs. */
export function ConfirmDialog({
  confirmLabel,
  tone = 'danger',
  isConfirmDisabled,
  onConfirm,
  describeError,
  onClose,
  children,
  ...props
}: ConfirmDialogProps): ReactElement {
  const { run, isPending, error } = useRequest(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Dialog
      {...props}
      actions={[
        {
          label: confirmLabel,
          tone,
          disabled: isConfirmDisabled,
          isLoading: isPending,
          onPress: () => run(),
        },
      ]}
      onClose={() => !isPending && onClose()}
    >
      {children}
      {error && (
        <Notice tone="danger" message={getRequestErrorMessage(error)} {...describeError?.(error)} />
      )}
    </Dialog>
  );
}
