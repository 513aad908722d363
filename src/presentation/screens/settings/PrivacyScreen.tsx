import { AppText, Card, Column, IconTile, Row } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';

const TOPICS = [
  { key: 'collection', icon: 'shield-checkmark-outline' },
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'labels', icon: 'pricetag-outline' },
  { key: 'photos', icon: 'camera-outline' },
  { key: 'sharing', icon: 'share-outline' },
  { key: 'deletion', icon: 'trash-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useLocalizer();
  return (
    <StackPage title={t('settings.privacy.title')} subtitle={t('settings.privacy.summary')}>
      {TOPICS.map(({ key, icon }) => (
        <Card key={key}>
          <Column gap="sm">
            <Row gap="md">
              <IconTile icon={icon} />
              <AppText role="heading" variant="cardTitle">
                {t(`settings.privacy.${key}.title`)}
              </AppText>
            </Row>
            <AppText color="secondary">{t(`settings.privacy.${key}.body`)}</AppText>
          </Column>
        </Card>
      ))}
    </StackPage>
  );
}
