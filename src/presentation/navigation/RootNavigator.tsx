import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import { ColorSchemeContext, PALETTES, PRODUCT_NAME } from '../../design-system';
import { ResultsScreen } from '../screens/results/ResultsScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: PALETTES.light.canvas } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.canvas } },
};

/** Only New and Results load at launch; `getComponent` loads any other screen when it first opens. */
export function RootNavigator() {
  const colorScheme = useContext(ColorSchemeContext);
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[colorScheme]}>
      <Stack.Navigator screenOptions={{ headerShown: false, title: PRODUCT_NAME }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Results" component={ResultsScreen} />
        <Stack.Screen
          name="Report"
          getComponent={() => require('../screens/report/ReportScreen').ReportScreen}
        />
        <Stack.Screen
          name="CasePath"
          getComponent={() => require('../screens/algorithm/CasePathScreen').CasePathScreen}
        />
        <Stack.Screen name="Scan" getComponent={() => require('../screens/scan/ScanScreen').ScanScreen} />
        <Stack.Screen
          name="GuideTests"
          getComponent={() => require('../screens/guide/TestsScreen').TestsScreen}
        />
        <Stack.Screen
          name="GuidePattern"
          getComponent={() => require('../screens/guide/PatternScreen').PatternScreen}
        />
        <Stack.Screen
          name="GuideFibrinogen"
          getComponent={() => require('../screens/guide/FibrinogenScreen').FibrinogenScreen}
        />
        <Stack.Screen
          name="GuideEvidence"
          getComponent={() => require('../screens/guide/EvidenceScreen').EvidenceScreen}
        />
        <Stack.Screen
          name="PracticeList"
          getComponent={() => require('../screens/practice/PracticeListScreen').PracticeListScreen}
        />
        <Stack.Screen
          name="PracticeCase"
          getComponent={() => require('../screens/practice/PracticeCaseScreen').PracticeCaseScreen}
        />
        <Stack.Screen
          name="RangeSets"
          getComponent={() => require('../screens/settings/RangeSetsScreen').RangeSetsScreen}
        />
        <Stack.Screen
          name="RangeSetEditor"
          getComponent={() => require('../screens/settings/RangeSetEditorScreen').RangeSetEditorScreen}
        />
        <Stack.Screen
          name="DoseConstants"
          getComponent={() => require('../screens/settings/DoseConstantsScreen').DoseConstantsScreen}
        />
        <Stack.Screen
          name="Disclaimer"
          getComponent={() => require('../screens/disclaimer/DisclaimerScreen').DisclaimerScreen}
        />
        <Stack.Screen
          name="Privacy"
          getComponent={() => require('../screens/settings/PrivacyScreen').PrivacyScreen}
        />
        <Stack.Screen
          name="SavedResults"
          getComponent={() => require('../screens/results/SavedResultsScreen').SavedResultsScreen}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
