import {
  AppText,
  Card,
  Column,
  createThemedStyles,
  Icon,
  RADIUS,
  SPACE,
  Touchable,
} from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { formatAnswerOption } from './formatAnswerOption';
import { ANSWER_OPTIONS, type AnswerOption } from './gradeAnswer';

interface Props {
  selection: AnswerOption[];
  onToggle: (option: AnswerOption) => void;
}

export function QuestionCard({ selection, onToggle }: Props) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const styles = useStyles();
  return (
    <Card>
      <Column gap="xxs">
        <AppText role="heading" variant="cardTitle">
          {t('practice.question')}
        </AppText>
        <AppText variant="detail" color="secondary">
          {t('practice.questionHint')}
        </AppText>
      </Column>
      <Column gap="xs">
        {ANSWER_OPTIONS.map((option) => {
          const isSelected = selection.includes(option);
          const label = formatAnswerOption(option, localizer);
          return (
            <Touchable
              key={option}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => onToggle(option)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Icon
                name={isSelected ? 'checkbox' : 'square-outline'}
                size={22}
                color={isSelected ? 'accent' : 'secondary'}
              />
              <AppText variant="bodyStrong" color={isSelected ? 'accent' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.field,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accentSurface },
}));
