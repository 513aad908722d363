import type { TextVariant } from '../typography';
import { AppText } from './AppText';
import { Column, Row } from './Stack';

interface Props {
  items: string[];
  variant?: TextVariant;
}

export function BulletList({ items, variant }: Props) {
  return (
    <Column gap="xs">
      {items.map((item) => (
        <Row key={item} align="flex-start">
          <AppText aria-hidden variant={variant} color="secondary" style={{ flexShrink: 0 }}>
            •
          </AppText>
          <AppText variant={variant}>{item}</AppText>
        </Row>
      ))}
    </Column>
  );
}
