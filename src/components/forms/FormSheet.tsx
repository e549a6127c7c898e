import { useState, type ComponentProps, type ReactElement } from 'react';
import { Sheet } from '../ui';
import { DiscardChangesDialog, DiscardChangesGuard } from './DiscardChanges';

/** A `Sheet` that asks before it, or its screen, closes with unsaved input. */
export function FormSheet({
  hasChanges,
  onClose,
  children,
  ...props
}: ComponentProps<typeof Sheet> & { hasChanges: boolean }): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet {...props} onClose={hasChanges ? () => setIsConfirming(true) : onClose}>
      {children}
      <DiscardChangesGuard hasChanges={hasChanges} />
      {isConfirming && (
        <DiscardChangesDialog onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
