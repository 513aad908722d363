import type { ReactNode } from 'react';
import { AppText, Card } from '../../../design-system';

export function ArticleCard({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      {children}
    </Card>
  );
}
