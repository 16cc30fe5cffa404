import { useState, type ReactNode } from 'react';

import type { ButtonProps } from '@/components/ui/Button';

import { OnlineButton } from './WriteControls';

/** A button that opens a sheet. The sheet starts fresh each time. */
export function SheetButton({
  renderSheet,
  ...buttonProps
}: Omit<ButtonProps, 'onPress'> & { renderSheet: (onClose: () => void) => ReactNode }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <OnlineButton variant="quiet" onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
