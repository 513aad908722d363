import type { ReactNode } from 'react';
import { Column } from '../../design-system';
import { useLayoutClass } from './useLayoutClass';

/** Side by side on a tablet, and `first` above `second` on a phone. */
export function TwoColumns({ first, second }: { first: ReactNode; second: ReactNode }) {
  const { hasTwoColumns } = useLayoutClass();
  return (
    <Column gap="md" style={hasTwoColumns && { flexDirection: 'row', alignItems: 'flex-start' }}>
      <Column gap="md" fill={hasTwoColumns}>
        {first}
      </Column>
      <Column gap="md" fill={hasTwoColumns}>
        {second}
      </Column>
    </Column>
  );
}
