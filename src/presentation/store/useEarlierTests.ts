import { useEffect, useMemo } from 'react';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { AppThunk } from './createAppStore';
import { useAppDispatch, useAppSelector } from './hooks';
import { linkedTestsLoaded } from './linkedTestsSlice';

interface EarlierTests {
  /** Oldest first. */
  tests: Interpretation[];
  /** True when one of the ids is deleted or could not be read. */
  hasMissingTests: boolean;
}

function loadLinkedTests(allIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, { repositories }) => {
    const ids = allIds.filter((id) => !getState().linkedTests[id]);
    if (ids.length === 0) return;
    const records = await repositories.interpretations.findByIds(ids).catch(() => []);
    dispatch(linkedTestsLoaded({ ids, records }));
  };
}

/** Returns the records of `earlierTestIds`, and reads from storage those that are not in the store. */
export function useEarlierTests(earlierTestIds: string[]): EarlierTests {
  const dispatch = useAppDispatch();
  const linkedTests = useAppSelector((state) => state.linkedTests);

  useEffect(() => {
    void dispatch(loadLinkedTests(earlierTestIds));
  }, [dispatch, earlierTestIds]);

  return useMemo(
    () => ({
      tests: earlierTestIds.flatMap((id) => linkedTests[id] ?? []),
      hasMissingTests: earlierTestIds.some((id) => linkedTests[id] === null),
    }),
    [earlierTestIds, linkedTests],
  );
}
