import type { ReactNode } from 'react';
import { AppText, Column, Row, Wordmark } from '../../design-system';
import { PageFrame, type PageProps } from './PageFrame';

interface Props extends PageProps {
  title: string;
  /** Compact, raised buttons beside the title. */
  actions?: ReactNode;
}

/** The root page of a tab: the wordmark over a large title. */
export function TabPage({ title, actions, ...pageProps }: Props) {
  const header = (
    <Row wrap justify="space-between" align="flex-end">
      <Column style={{ flexShrink: 1 }}>
        <Wordmark />
        <AppText role="heading" variant="title">
          {title}
        </AppText>
      </Column>
      {actions ? (
        <Row wrap style={{ flexShrink: 1 }}>
          {actions}
        </Row>
      ) : null}
    </Row>
  );
  return <PageFrame {...pageProps} header={header} />;
}
