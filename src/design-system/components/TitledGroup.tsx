import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../tokens';
import { AppText } from './AppText';
import { Column } from './Stack';

export function GroupTitle({ title }: { title: string }) {
  return (
    <AppText role="heading" variant="overline" color="headerSecondary" style={styles.title}>
      {title}
    </AppText>
  );
}

interface Props {
  title: string;
  /** A footnote under the content. */
  caption?: string;
  children: ReactNode;
}

/** An uppercase section label over cards or a `GroupedList`. */
export function TitledGroup({ title, caption, children }: Props) {
  return (
    <Column gap="sm">
      <GroupTitle title={title} />
      {children}
      {caption !== undefined && (
        <AppText variant="detail" color="headerSecondary" style={styles.caption}>
          {caption}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
  caption: { paddingHorizontal: SPACE.xs },
});
