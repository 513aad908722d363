import { shallowEqual } from 'react-redux';
import { splitFieldKey, type Channel } from '../../../domain/entities/channel';
import type { TypoPrompt } from '../../../domain/entities/evaluation';
import { TypoNotice } from '../../components/TypoNotice';
import { formatTypoPrompt } from '../../format/caseText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { selectTypoPrompts } from '../../store/entrySelectors';
import { useAppSelector } from '../../store/hooks';

type Subject = Channel | 'weightKg';

function getSubject({ fieldKeys: [suspectField] }: TypoPrompt): Subject {
  return suspectField ? splitFieldKey(suspectField).channel : 'weightKg';
}

/** The typo prompts about one card. It sits outside the card, because a prompt can depend on another channel. */
export function EntryTypoNotice({ subject }: { subject: Subject }) {
  const localizer = useLocalizer();
  const messages = useAppSelector(
    (state) =>
      selectTypoPrompts(state)
        .filter((prompt) => getSubject(prompt) === subject)
        .map((prompt) => formatTypoPrompt(prompt, localizer)),
    shallowEqual,
  );
  return <TypoNotice messages={messages} />;
}
