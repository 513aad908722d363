import type { ComponentProps, ReactNode } from 'react';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { formatCaseDetails, joinDetails } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { useAppNavigation } from '../../navigation/routes';
import { ResultsFooter } from './ResultsFooter';

interface Props extends Omit<ComponentProps<typeof ResultsFooter>, 'onReport'> {
  interpretation: Interpretation;
  children: ReactNode;
}

/** The header and footer that a new result and a reopened record share. */
export function ResultsPage({ interpretation, children, ...footerProps }: Props) {
  const localizer = useLocalizer();
  const navigation = useAppNavigation();
  return (
    <StackPage
      title={localizer.t('results.title')}
      subtitle={joinDetails([interpretation.label, formatCaseDetails(interpretation, localizer)])}
      width="wide"
      footer={
        <ResultsFooter {...footerProps} onReport={() => navigation.navigate('Report', { interpretation })} />
      }
    >
      {children}
    </StackPage>
  );
}
