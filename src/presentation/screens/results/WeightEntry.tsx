import { Keyboard, useWindowDimensions, View } from 'react-native';
import { Button, Column, Row } from '../../../design-system';
import { parseFieldText } from '../../../domain/entry/parseFieldText';
import { WeightError, WeightField } from '../../components/WeightField';
import { useLocalizer } from '../../i18n/useLocalizer';
import { pendingWeightChanged } from '../../store/entrySlice';
import { applyPendingWeight } from '../../store/entryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

/** Takes a missing weight. It applies only once confirmed, so that "7" of "70" never shows a child's dose. */
export function WeightEntry({ index }: { index: number }) {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const { fontScale } = useWindowDimensions();
  const weightText = useAppSelector((state) => state.entry.pendingWeightText);
  const isValid = parseFieldText(weightText, 'weightKg').value !== null;

  const applyWeight = () => void dispatch(applyPendingWeight());
  return (
    <Column gap="xs">
      <Row wrap>
        <View style={{ flexGrow: 1, flexBasis: 100 * fontScale }}>
          <WeightField
            isOnTint
            index={index}
            testID="dose-weight"
            value={weightText}
            onChangeText={(text) => dispatch(pendingWeightChanged(text))}
            onBlur={applyWeight}
          />
        </View>
        <Button
          label={t('dose.calculate')}
          isDisabled={!isValid}
          onPress={() => {
            applyWeight();
            Keyboard.dismiss();
          }}
        />
      </Row>
      <WeightError weightText={weightText} />
    </Column>
  );
}
