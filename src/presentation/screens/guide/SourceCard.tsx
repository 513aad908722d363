import type { Source } from '../../../config/sources';
import { AppText, Badge, BulletList, Button, Card, Column, Notice, Row } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useSourceLink } from './useSourceLink';

function SourceLink({ url }: { url: string }) {
  const { t } = useLocalizer();
  const { status, openLink } = useSourceLink(url);
  const isOffline = status === 'offline';
  return (
    <>
      <Row wrap justify="space-between">
        <Button
          variant="tonal"
          size="compact"
          icon={isOffline ? 'cloud-offline-outline' : 'open-outline'}
          label={t(isOffline ? 'evidence.link.offline' : 'evidence.link.idle')}
          isBusy={status === 'checking'}
          onPress={() => void openLink()}
        />
        <AppText variant="caption" color="secondary">
          {new URL(url).hostname}
        </AppText>
      </Row>
      {isOffline && <Notice isAnnounced tone="warning" message={t('evidence.link.offlineHint')} />}
      {status === 'failed' && <Notice isAnnounced tone="critical" message={t('evidence.link.failed')} />}
    </>
  );
}

export function SourceCard({ source: { id, year, citation, url, figures, basis } }: { source: Source }) {
  const { t } = useLocalizer();
  return (
    <Card testID={`source-${id}`}>
      <Column gap="xs">
        <AppText role="heading" variant="cardTitle">
          {t(`evidence.source.${id}.name`)}
        </AppText>
        <Row>
          <Badge tone="neutral" label={String(year)} />
          <AppText variant="detail" color="secondary" style={{ flex: 1 }}>
            {citation}
          </AppText>
        </Row>
      </Column>
      <AppText>{t(`evidence.source.${id}.summary`)}</AppText>
      {figures && <BulletList variant="detail" items={[...figures]} />}
      {basis && (
        <AppText variant="detail" color="secondary">
          {t(`evidence.basis.${basis}`)}
        </AppText>
      )}
      <SourceLink url={url} />
    </Card>
  );
}
