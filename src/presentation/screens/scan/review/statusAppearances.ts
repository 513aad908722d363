import type { IconName, Tone } from '../../../../design-system';
import type { RowStatus } from './reviewRows';

export const STATUS_APPEARANCES: Record<RowStatus, { tone: Tone; icon: IconName }> = {
  clear: { tone: 'positive', icon: 'checkmark-circle' },
  check: { tone: 'warning', icon: 'alert-circle' },
  unsure: { tone: 'critical', icon: 'warning' },
  missing: { tone: 'neutral', icon: 'help-circle' },
  edited: { tone: 'accent', icon: 'pencil' },
};
