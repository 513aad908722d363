import { useWindowDimensions } from 'react-native';
import { AppText, Column, Icon, Row } from '../../../design-system';
import type { Interpretation } from '../../../domain/entities/interpretation';
import { CurveThumbnail } from '../../components/curve/CurveThumbnail';
import { FindingBadges } from '../../components/FindingBadges';
import type { RecordText } from './describeRecord';

const THUMBNAIL_WIDTH = 76;
/** In points at the default text size. In a narrower window, the label would break inside words. */
const THUMBNAIL_MIN_WINDOW_WIDTH = 220;

export function RecordSummary({ record, recordText }: { record: Interpretation; recordText: RecordText }) {
  const { width, fontScale } = useWindowDimensions();
  const hasThumbnailSpace = width >= THUMBNAIL_MIN_WINDOW_WIDTH * fontScale;
  // EXTEM, whenever it was entered.
  const [firstResult] = record.channels;
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-start">
        <Column fill gap="xxs">
          <AppText variant="cardTitle" color={record.label ? 'text' : 'secondary'}>
            {recordText.label}
          </AppText>
          <AppText variant="detail" color="secondary">
            {recordText.details}
          </AppText>
        </Column>
        {firstResult && hasThumbnailSpace && (
          <CurveThumbnail
            result={firstResult}
            limits={record.rangeSet.limits[firstResult.channel]}
            width={THUMBNAIL_WIDTH}
            height={44}
          />
        )}
      </Row>
      <FindingBadges evaluation={record} />
      {recordText.casePosition !== null && (
        <Row gap="xs">
          <Icon name="link" size={16} />
          <AppText variant="label" color="accent">
            {recordText.casePosition}
          </AppText>
        </Row>
      )}
    </Column>
  );
}
