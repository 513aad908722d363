import type { ReactNode } from 'react';
import { AppText, Column, createThemedStyles, RADIUS, Row, SPACE } from '../../design-system';
import type { DoseText } from '../format/doseText';

interface Props {
  /** `null` shows `missingDoseText` in place of the amount. */
  dose: DoseText | null;
  missingDoseText?: string;
  /** A control beside the amount. */
  control?: ReactNode;
  /** Controls under the notes. */
  children?: ReactNode;
}

/** A dose with its arithmetic and caveats. */
export function DosePanel({ dose, missingDoseText, control, children }: Props) {
  const styles = useStyles();
  return (
    <Column gap="sm" style={styles.panel}>
      <Row wrap justify="space-between" align="flex-start">
        {dose ? (
          <Column style={styles.amount}>
            <AppText variant="overline" color="accent">
              {dose.title}
            </AppText>
            <AppText variant="figure" color="accent">
              {dose.amount}{' '}
              <AppText variant="cardTitle" color="accent" style={styles.unit}>
                {dose.unit}
              </AppText>
            </AppText>
            {dose.perKilogram !== undefined && (
              <AppText variant="cardTitle" color="accent">
                {dose.perKilogram}
              </AppText>
            )}
          </Column>
        ) : (
          <AppText variant="heading" color="accent">
            {missingDoseText}
          </AppText>
        )}
        {control}
      </Row>
      {dose?.instruction !== undefined && (
        <AppText variant="heading" color="accent">
          {dose.instruction}
        </AppText>
      )}
      {dose && (
        <Column gap="xxs">
          <AppText variant="detailStrong">{dose.arithmetic}</AppText>
          {dose.notes.map((note) => (
            <AppText key={note} variant="detail" color="secondary">
              {note}
            </AppText>
          ))}
        </Column>
      )}
      {children}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { padding: SPACE.md, borderRadius: RADIUS.field, backgroundColor: colors.accentSurface },
  amount: { flexShrink: 1 },
  // iOS applies a nested text's line height to the whole line, which would clip the amount.
  unit: { lineHeight: 38 },
}));
