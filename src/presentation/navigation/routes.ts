import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { FindingCode } from '../../domain/entities/finding';
import type { Interpretation } from '../../domain/entities/interpretation';
import type { RangeSetId } from '../../domain/entities/rangeSet';

export type TabParams = {
  Entry: undefined;
  History: undefined;
  Algorithm: undefined;
  Guide: undefined;
  Settings: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  /** The result of the form in New. */
  Results: undefined;
  /** A record reopened from History. */
  SavedResults: { record: Interpretation };
  Report: { interpretation: Interpretation };
  CasePath: { interpretation: Interpretation };
  Scan: undefined;
  GuideTests: undefined;
  /** Opens on the set that is active in Settings unless `rangeSetId` is given. */
  GuidePattern: { code: FindingCode; rangeSetId?: RangeSetId };
  GuideFibrinogen: undefined;
  GuideEvidence: undefined;
  PracticeList: undefined;
  PracticeCase: { caseId: string };
  RangeSets: undefined;
  RangeSetEditor: { rangeSetId: RangeSetId };
  DoseConstants: undefined;
  Disclaimer: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

/** To reach a tab from any screen: `popTo('Tabs', { screen })`. */
export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackParams>>();
}
