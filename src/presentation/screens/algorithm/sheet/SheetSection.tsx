import type { ReactNode } from 'react';
import { AppText, Column } from '../../../../design-system';

export function SheetSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="overline" color="secondary">
        {title}
      </AppText>
      {children}
    </Column>
  );
}
