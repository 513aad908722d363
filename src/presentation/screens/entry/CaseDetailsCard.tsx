import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, ChoiceChip, Column, ReflowGrid, Row, SPACE } from '../../../design-system';
import { CLINICAL_CONTEXTS } from '../../../domain/entities/evaluation';
import { MAX_LABEL_LENGTH } from '../../../domain/entities/interpretation';
import { FormField } from '../../components/keypad/FormField';
import { WeightError, WeightField } from '../../components/WeightField';
import { useLocalizer } from '../../i18n/useLocalizer';
import { caseDetailsChanged, weightFocusChanged } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getFieldIndex } from './fieldIndexes';
import { RangeSetPicker } from './RangeSetPicker';

function LabelAndWeight() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const label = useAppSelector((state) => state.entry.form.label);
  const weightText = useAppSelector((state) => state.entry.form.weightText);
  return (
    <>
      <Row wrap align="stretch">
        <View style={{ flexGrow: 8, flexShrink: 1, flexBasis: 150 * fontScale }}>
          <FormField
            index={getFieldIndex('label')}
            name={t('entry.label')}
            testID="field-label"
            aria-label={`${t('entry.label')}, ${t('entry.labelHint')}`}
            label={t('entry.label')}
            hint={t('entry.labelHint')}
            placeholder={t('entry.labelPlaceholder')}
            maxLength={MAX_LABEL_LENGTH}
            returnKeyType="done"
            value={label}
            onChangeText={(text) => dispatch(caseDetailsChanged({ label: text.slice(0, MAX_LABEL_LENGTH) }))}
          />
        </View>
        <View style={{ flexGrow: 1, flexBasis: 92 * fontScale }}>
          <WeightField
            index={getFieldIndex('weightKg')}
            testID="field-weightKg"
            value={weightText}
            onChangeText={(text) => dispatch(caseDetailsChanged({ weightText: text }))}
            onFocus={() => dispatch(weightFocusChanged(true))}
            onBlur={() => dispatch(weightFocusChanged(false))}
          />
        </View>
      </Row>
      <WeightError weightText={weightText} />
    </>
  );
}

function ContextOptions() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const selectedContext = useAppSelector((state) => state.entry.form.context);
  return (
    <View role="radiogroup" aria-label={t('entry.context')}>
      <ReflowGrid maxColumnCount={3} minCellWidth={100} gap="xs">
        {CLINICAL_CONTEXTS.map((context) => (
          <ChoiceChip
            key={context}
            label={t(`clinical.context.${context}`)}
            isSelected={context === selectedContext}
            // A context selects its own range set, so it ends an earlier manual pick.
            onPress={() => dispatch(caseDetailsChanged({ context, rangeSetOverrideId: null }))}
          />
        ))}
      </ReflowGrid>
    </View>
  );
}

export function CaseDetailsCard() {
  return (
    <Card style={styles.card}>
      <LabelAndWeight />
      <Column>
        <ContextOptions />
        <RangeSetPicker />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.sm, paddingBottom: SPACE.xxs } });
