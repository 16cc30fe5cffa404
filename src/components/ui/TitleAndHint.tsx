import type { ReactNode } from 'react';

import { AppText } from './AppText';

export function TitleAndHint({ title, hint }: { title: string; hint?: string }): ReactNode {
  return (
    <>
      <AppText variant="strong">{title}</AppText>
      {hint ? (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      ) : null}
    </>
  );
}
