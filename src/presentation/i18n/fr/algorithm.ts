import type { algorithm as english } from '../en/algorithm';

export const algorithm: typeof english = {
  title: 'Algorithme',
};
