import type { ReactNode } from 'react';
import { AppText, Column } from '../../../../design-system';

export function SheetSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <AppText role="heading" variant="overline" color="secondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
