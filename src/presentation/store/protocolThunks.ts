import { DEFAULT_RANGE_SETS } from '../../config/defaultRangeSets';
import type { RangeSet } from '../../domain/entities/rangeSet';
import { countChangedLimits } from '../../domain/protocol/countChangedLimits';
import type { AppThunk } from './createAppStore';
import { updateProtocol } from './settingsThunks';

/** A set whose limits equal the bundled ones is removed from the protocol, so it is no longer "edited". */
export function saveRangeSet(rangeSet: RangeSet): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    const editedRangeSets = { ...getState().settings.protocol.editedRangeSets };
    if (countChangedLimits(rangeSet, DEFAULT_RANGE_SETS[rangeSet.id]) === 0)
      delete editedRangeSets[rangeSet.id];
    else editedRangeSets[rangeSet.id] = { ...rangeSet, preset: 'custom' };
    return dispatch(updateProtocol({ editedRangeSets }));
  };
}
