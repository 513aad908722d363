import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getCurveExtent } from '../../domain/curve/curvePath';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { RangeSet } from '../../domain/entities/rangeSet';
import { hasSufficientData } from '../../domain/entry/hasSufficientData';
import { parseEntryForm } from '../../domain/entry/parseEntryForm';
import { parseFieldText } from '../../domain/entry/parseFieldText';
import { resolveRangeSetId } from '../../domain/entry/resolveRangeSetId';
import { evaluateCase } from '../../domain/interpretation/evaluateCase';
import { findTypoPrompts } from '../../domain/interpretation/findTypoPrompts';
import type { RootState } from './createAppStore';
import { hasContent, hasFieldText } from './entryForm';
import { selectDoseConstants, selectPreferences, selectRangeSet } from './settingsSlice';

export const selectForm = (state: RootState) => state.entry.form;

export const selectParsedForm = createSelector(
  [(state: RootState) => selectForm(state).weightText, (state: RootState) => selectForm(state).fieldTexts],
  (weightText, fieldTexts) => parseEntryForm({ weightText, fieldTexts }),
  // The default memoizer would retain one result for each text ever typed.
  { memoize: lruMemoize },
);

export const selectEntryCurveExtent = createSelector([selectParsedForm], ({ channels }) =>
  getCurveExtent(channels),
);

function selectRangeSetForWeight(state: RootState, weightKg: number | null): RangeSet {
  const { context, rangeSetOverrideId } = selectForm(state);
  const { activeRangeSetId } = selectPreferences(state);
  return selectRangeSet(
    state,
    resolveRangeSetId({ context, weightKg, rangeSetOverrideId, activeRangeSetId }),
  );
}

/** The weight as of when its field was last left. */
function selectSettledWeightKg({ entry }: RootState): number | null {
  return parseFieldText(entry.weightTextBeforeFocus ?? entry.form.weightText, 'weightKg').value;
}

/** The set that New displays. */
export function selectEntryRangeSet(state: RootState): RangeSet {
  return selectRangeSetForWeight(state, selectSettledWeightKg(state));
}

/** The set that Interpret uses, also when the weight field still has the focus. */
function selectEvaluationRangeSet(state: RootState): RangeSet {
  return selectRangeSetForWeight(state, selectParsedForm(state).weightKg);
}

export const selectCanInterpret = createSelector(
  [selectParsedForm, selectEvaluationRangeSet],
  ({ channels, errorFields }, rangeSet) => errorFields.length === 0 && hasSufficientData(channels, rangeSet),
);

export const selectTypoPrompts = createSelector(
  [selectForm, selectParsedForm, selectSettledWeightKg, selectEntryRangeSet],
  ({ context }, { channels }, weightKg, rangeSet) =>
    findTypoPrompts({ weightKg, context, channels, rangeSet }),
);

/** Leaves out what Save changes, so that saving does not evaluate the form again. */
const selectResultDetails = createSelector(
  [selectForm],
  ({ label, context, source, earlierTestIds, fibrinogenTargetIncreaseMm }) => ({
    label,
    context,
    source,
    earlierTestIds,
    fibrinogenTargetIncreaseMm,
  }),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** The result of the form since Interpret; `null` before that, and after a value has changed. */
export const selectEntryInterpretation = createSelector(
  [
    (state: RootState) => state.entry.interpretedIdentity,
    selectResultDetails,
    selectParsedForm,
    selectEvaluationRangeSet,
    selectDoseConstants,
  ],
  (identity, form, { weightKg, channels }, rangeSet, doseConstants): Interpretation | null => {
    if (!identity) return null;
    const caseFields = { weightKg, context: form.context, channels, rangeSet, doseConstants };
    return {
      ...identity,
      updatedAt: identity.createdAt,
      label: form.label.trim(),
      source: form.source,
      rangeSetId: rangeSet.id,
      earlierTestIds: form.earlierTestIds,
      ...caseFields,
      ...evaluateCase({ ...caseFields, fibrinogenTargetIncreaseMm: form.fibrinogenTargetIncreaseMm }),
    };
  },
);

export function selectHasUnsavedEntry(state: RootState): boolean {
  return state.entry.savedRecord === null && hasContent(selectForm(state));
}

/** A label or weight typed just before the scan belongs to the same patient; anything else needs the question. */
export function selectScanNeedsPatientCheck(state: RootState): boolean {
  const form = selectForm(state);
  return state.entry.isPatientCheckPending || hasFieldText(form) || form.recordIdentity !== null;
}
