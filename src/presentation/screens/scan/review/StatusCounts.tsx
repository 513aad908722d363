import { Badge, Row } from '../../../../design-system';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { getRowStatus, type ReviewRow } from './reviewRows';
import { STATUS_APPEARANCES } from './statusAppearances';

const COUNTED_STATUSES = ['clear', 'check', 'unsure', 'missing'] as const;

/** Tells of the doubtful rows that are further down the list, and is the legend of the photo's outlines. */
export function StatusCounts({ rows }: { rows: ReviewRow[] }) {
  const { t } = useLocalizer();
  return (
    <Row wrap gap="xs">
      {COUNTED_STATUSES.map((status) => {
        const count = rows.filter((row) => getRowStatus(row) === status).length;
        return (
          count > 0 && (
            <Badge
              key={status}
              {...STATUS_APPEARANCES[status]}
              label={t(`scan.statusCount.${status}`, { count })}
            />
          )
        );
      })}
    </Row>
  );
}
