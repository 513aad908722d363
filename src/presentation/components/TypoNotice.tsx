import { Notice } from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';

export function TypoNotice({ messages }: { messages: string[] }) {
  const { t } = useLocalizer();
  if (messages.length === 0) return null;
  return (
    <Notice tone="warning" icon="help-circle" title={t('clinical.typoTitle')} message={messages.join('\n')} />
  );
}
