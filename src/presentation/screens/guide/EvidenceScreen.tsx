import { SOURCE_GROUPS, SOURCES } from '../../../config/sources';
import {
  AppText,
  Card,
  Column,
  Disclosure,
  IconTile,
  Row,
  TitledGroup,
  type IconName,
} from '../../../design-system';
import { RANGE_SET_IDS, type RangeSetId } from '../../../domain/entities/rangeSet';
import { useLocalizer } from '../../i18n/useLocalizer';
import { StackPage } from '../../layout/StackPage';
import { SourceCard } from './SourceCard';

const RANGE_SET_ICONS: Record<RangeSetId, IconName> = {
  adult: 'person-outline',
  obstetric: 'woman-outline',
  pediatric: 'happy-outline',
};

function DefaultsOrigin() {
  const { t } = useLocalizer();
  return (
    <TitledGroup title={t('evidence.defaults.title')} caption={t('evidence.defaults.caption')}>
      {RANGE_SET_IDS.map((id) => (
        <Disclosure key={id} icon={RANGE_SET_ICONS[id]} title={t(`clinical.rangeSetPhrase.${id}`)}>
          <AppText>{t(`evidence.defaults.${id}`)}</AppText>
        </Disclosure>
      ))}
      <Disclosure icon="water-outline" title={t('evidence.defaults.dosesTitle')}>
        <AppText>{t('evidence.defaults.doses')}</AppText>
      </Disclosure>
      <Disclosure icon="speedometer-outline" title={t('evidence.defaults.severityTitle')}>
        <AppText>{t('evidence.defaults.severity')}</AppText>
      </Disclosure>
    </TitledGroup>
  );
}

export function EvidenceScreen() {
  const { t } = useLocalizer();
  return (
    <StackPage title={t('evidence.title')}>
      <Card>
        <Row gap="md">
          <IconTile icon="information-circle-outline" tone="warning" />
          <Column fill>
            <AppText role="heading" variant="cardTitle">
              {t('evidence.overviewTitle')}
            </AppText>
          </Column>
        </Row>
        <AppText>{t('evidence.overview')}</AppText>
      </Card>
      {SOURCE_GROUPS.map((group) => (
        <TitledGroup key={group} title={t(`evidence.group.${group}`)}>
          {SOURCES.filter((source) => source.group === group).map((source) => (
            <SourceCard key={source.id} source={source} />
          ))}
        </TitledGroup>
      ))}
      <DefaultsOrigin />
    </StackPage>
  );
}
