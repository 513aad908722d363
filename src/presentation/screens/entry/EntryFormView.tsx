import { AppText } from '../../../design-system';
import { CHANNELS, type Channel } from '../../../domain/entities/channel';
import { useLocalizer } from '../../i18n/useLocalizer';
import { TwoColumns } from '../../layout/TwoColumns';
import { useAppSelector } from '../../store/hooks';
import { useEarlierTests } from '../../store/useEarlierTests';
import { CaseDetailsCard } from './CaseDetailsCard';
import { ChannelCard } from './ChannelCard';
import { EntryNotices } from './EntryNotices';
import { EntryTypoNotice } from './EntryTypoNotice';

/** On a tablet, EXTEM and FIBTEM are open at first and each gets a column. */
const SECOND_COLUMN_START_INDEX = CHANNELS.indexOf('FIBTEM');

export function EntryFormView() {
  const { t } = useLocalizer();
  const earlierTestIds = useAppSelector((state) => state.entry.form.earlierTestIds);

  const previousTest = useEarlierTests(earlierTestIds).tests.at(-1);

  const renderChannel = (channel: Channel) => [
    <ChannelCard
      key={channel}
      channel={channel}
      previousResult={previousTest?.channels.find((result) => result.channel === channel)}
    />,
    <EntryTypoNotice key={`${channel}-typo`} subject={channel} />,
  ];

  return (
    <>
      <EntryNotices previousTest={previousTest} />
      <TwoColumns
        first={
          <>
            <CaseDetailsCard />
            <EntryTypoNotice subject="weightKg" />
            {CHANNELS.slice(0, SECOND_COLUMN_START_INDEX).flatMap(renderChannel)}
          </>
        }
        second={CHANNELS.slice(SECOND_COLUMN_START_INDEX).flatMap(renderChannel)}
      />

      <AppText variant="caption" color="secondary" style={{ textAlign: 'center' }}>
        {t('clinical.curve.caption')}
      </AppText>
    </>
  );
}
