import { useContext } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Button } from '../../../design-system';
import { splitFieldKey } from '../../../domain/entities/channel';
import { FieldRegistryContext } from '../../components/keypad/fieldRegistry';
import { formatFieldName } from '../../format/fieldText';
import { useLocalizer } from '../../i18n/useLocalizer';
import { selectCanInterpret, selectParsedForm } from '../../store/entrySelectors';
import { channelExpansionChanged } from '../../store/entrySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getFieldIndex } from './fieldIndexes';

/** Says why Interpret is disabled. For a field error, it opens and focuses that field. */
export function InterpretHint() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const fieldRegistry = useContext(FieldRegistryContext);
  const canInterpret = useAppSelector(selectCanInterpret);
  const errorField = useAppSelector((state) => selectParsedForm(state).errorFields[0]);

  if (canInterpret) return null;
  if (!errorField) {
    return (
      <AppText variant="caption" color="secondary" style={styles.hint}>
        {t('entry.hintIncomplete')}
      </AppText>
    );
  }

  const focusErrorField = () => {
    if (errorField !== 'weightKg') {
      dispatch(channelExpansionChanged({ channel: splitFieldKey(errorField).channel, isExpanded: true }));
    }
    fieldRegistry.focus(getFieldIndex(errorField));
  };
  const field = errorField === 'weightKg' ? t('entry.weight').toLowerCase() : formatFieldName(errorField);
  return (
    <Button
      variant="destructive"
      size="compact"
      icon="alert-circle"
      label={t('entry.hintError', { field })}
      onPress={focusErrorField}
      style={styles.errorHint}
    />
  );
}

const styles = StyleSheet.create({ hint: { textAlign: 'center' }, errorHint: { alignSelf: 'center' } });
