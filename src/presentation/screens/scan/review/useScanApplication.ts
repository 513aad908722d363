import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../navigation/routes';
import type { AppThunk } from '../../../store/createAppStore';
import { selectScanNeedsPatientCheck } from '../../../store/entrySelectors';
import { scanApplied } from '../../../store/entrySlice';
import { checkEntryAge } from '../../../store/entryThunks';
import { useAppDispatch } from '../../../store/hooks';
import { getIncludedFieldTexts, type ReviewRow } from './reviewRows';

/** Returns whether New holds another test, as of now: it may have aged while Scan was open. */
function checkHeldTest(): AppThunk<boolean> {
  return (dispatch, getState) => {
    dispatch(checkEntryAge());
    return selectScanNeedsPatientCheck(getState());
  };
}

/** Fills New with the included rows, after the patient question when New already holds a test. */
export function useScanApplication(rows: ReviewRow[]) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [isPatientCheckOpen, setIsPatientCheckOpen] = useState(false);
  const closePatientCheck = () => setIsPatientCheckOpen(false);

  function applyRows() {
    closePatientCheck();
    dispatch(scanApplied(getIncludedFieldTexts(rows)));
    navigation.popTo('Tabs', { screen: 'Entry' });
  }

  function requestApply() {
    Keyboard.dismiss();
    if (dispatch(checkHeldTest())) setIsPatientCheckOpen(true);
    else applyRows();
  }

  return { isPatientCheckOpen, closePatientCheck, requestApply, applyRows };
}
