import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE, type Tone } from '../tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/** Puts a divider between its children. */
export function DividedColumn({ children }: { children: ReactNode }) {
  return (
    <Column>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Column>
  );
}

export function GroupedList({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.list}>
      <DividedColumn>{children}</DividedColumn>
    </Card>
  );
}

interface ItemProps {
  title: string;
  onPress: () => void;
  detail?: string;
  /** The current setting, beside the title. */
  valueText?: string;
  icon?: IconName;
  tone?: Tone;
  /** When defined, the item is a radio option with a check mark instead of a chevron. */
  isSelected?: boolean;
}

export function GroupedListItem({ title, onPress, detail, valueText, icon, tone, isSelected }: ItemProps) {
  const isOption = isSelected !== undefined;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-label={[title, valueText, detail].filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <Column fill gap="xxs">
        <Row wrap justify="space-between" style={styles.titleRow}>
          <AppText variant="bodyStrong">{title}</AppText>
          {valueText !== undefined && (
            <AppText variant="detail" color="secondary">
              {valueText}
            </AppText>
          )}
        </Row>
        {detail !== undefined && (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        )}
      </Column>
      {isOption ? (
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'accent' : 'secondary'}
        />
      ) : (
        <Icon name="chevron-forward" size={18} color="secondary" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: SPACE.xxs },
  item: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, paddingVertical: SPACE.md },
  titleRow: { rowGap: 0 },
});
