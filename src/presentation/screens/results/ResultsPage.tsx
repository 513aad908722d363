import type { ComponentProps, ReactNode } from 'react';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { formatCaseDetails, joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

import { ResultsFooter } from './ResultsFooter';

interface Props extends ComponentProps<typeof ResultsFooter> {
  interpretation: Interpretation;
  children: ReactNode;
}

/** The header and footer that a new result and a reopened record share. */
export function ResultsPage({ interpretation, children, ...footerProps }: Props) {
  const localizer = useLocalizer();

  return (
    <StackPage
      title={localizer.t('results.title')}
      subtitle={joinDetails([
        interpretation.label,
        localizer.formatTime(interpretation.createdAt),
        formatCaseDetails(interpretation, localizer),
      ])}
      width="wide"
      footer={<ResultsFooter {...footerProps} />}
    >
      {children}
    </StackPage>
  );
}
