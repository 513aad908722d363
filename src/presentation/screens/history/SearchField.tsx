import { TextInput } from 'react-native';
import {
  Button,
  createThemedStyles,
  FONT_FAMILY,
  Icon,
  MIN_TOUCH_SIZE,
  RADIUS,
  Row,
  SHADOWS,
  SPACE,
  useColors,
} from '../../../design-system';
import { MAX_LABEL_LENGTH } from '../../../domain/entities/interpretation';
import { useLocalizer } from '../../i18n/useLocalizer';
import { historyQueryChanged } from '../../store/historySlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function SearchField() {
  const { t } = useLocalizer();
  const colors = useColors();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const query = useAppSelector(({ history }) => history.query);
  const setQuery = (text: string) => dispatch(historyQueryChanged(text));

  return (
    <Row style={styles.field}>
      <Icon name="search" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={t('history.search')}
        placeholder={t('history.search')}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_LABEL_LENGTH}
        value={query}
        onChangeText={setQuery}
        style={styles.input}
      />
      {query !== '' && (
        <Button
          isIconOnly
          variant="plain"
          icon="close-circle"
          label={t('history.clearSearch')}
          onPress={() => setQuery('')}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.xxs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: FONT_FAMILY.regular,
    fontSize: 17,
    color: colors.text,
  },
}));
