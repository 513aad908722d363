import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../tokens';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  title: string;
  children: ReactNode;
}

/** A card that starts collapsed to its title. */
export function Disclosure({ icon, title, children }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card style={[styles.card, isExpanded && styles.expanded]}>
      <Touchable
        aria-label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <IconTile icon={icon} />
        <Column fill>
          <AppText variant="bodyStrong">{title}</AppText>
        </Column>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="secondary" />
      </Touchable>
      {isExpanded && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.sm },
  expanded: { paddingBottom: SPACE.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
});
