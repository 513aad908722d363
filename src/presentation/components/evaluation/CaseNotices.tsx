import { Notice } from '../../../design-system';
import { formatTypoPrompt } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TypoNotice } from '../TypoNotice';
import type { EvaluatedCase } from './EvaluatedCase';

/** The probable typos and the notes that belong to no single finding. */
export function CaseNotices({ evaluatedCase }: { evaluatedCase: EvaluatedCase }) {
  const localizer = useLocalizer();
  const { typoPrompts, caseNotes, rangeSet } = evaluatedCase;
  return (
    <>
      <TypoNotice messages={typoPrompts.map((prompt) => formatTypoPrompt(prompt, localizer))} />
      {caseNotes.map((noteKey) => (
        <Notice key={noteKey} tone="accent" message={localizer.t(`clinical.caseNote.${noteKey}`)} />
      ))}
      {rangeSet.id === 'pediatric' && (
        <Notice tone="neutral" message={localizer.t('clinical.rangeSetNote.pediatric')} />
      )}
    </>
  );
}
