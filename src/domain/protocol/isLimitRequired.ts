import { toFieldKey, type Channel, type FieldKey, type Param } from '../entities/channel';
import type { Limits } from '../entities/rangeSet';

const REQUIRED_LIMITS: Record<keyof Limits, FieldKey[]> = {
  low: [
    'EXTEM.a5',
    'EXTEM.a10',
    'EXTEM.mcf',
    'FIBTEM.a5',
    'FIBTEM.a10',
    'FIBTEM.mcf',
    'APTEM.a5',
    'APTEM.a10',
    'APTEM.mcf',
  ],
  high: [
    'EXTEM.ct',
    'EXTEM.mcf',
    'EXTEM.ml',
    'INTEM.ct',
    'INTEM.mcf',
    'FIBTEM.ct',
    'FIBTEM.mcf',
    'APTEM.ml',
    'HEPTEM.ct',
  ],
};

/** Whether a rule reads this limit. A missing limit never flags, so clearing it would silently disable that rule. */
export function isLimitRequired(channel: Channel, param: Param, bound: keyof Limits): boolean {
  return REQUIRED_LIMITS[bound].includes(toFieldKey(channel, param));
}
