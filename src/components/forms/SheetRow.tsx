import { useState, type ReactNode } from 'react';

import type { Glyph } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';

/** A hub row that opens a sheet. */
export function SheetRow({
  renderSheet,
  ...rowProps
}: {
  icon: Glyph;
  title: string;
  hint?: string;
  renderSheet: (onClose: () => void) => ReactNode;
}): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      {isOpen && renderSheet(() => setIsOpen(false))}
    </>
  );
}
