import type { ComponentProps } from 'react';
import { AppText, Card, Column, OptionBar, SPACE, TitledGroup } from '../../../design-system';
import { LANGUAGE_OPTIONS, THEME_OPTIONS, type LanguageCode } from '../../../domain/entities/settings';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPreferences } from '../../store/settingsSlice';
import { updatePreferences } from '../../store/settingsThunks';

/** Never translated, so that a user finds their language from any other. */
const NATIVE_LANGUAGE_NAMES: Record<LanguageCode, string> = { es: 'Español', en: 'English', fr: 'Français' };

function LabeledOptionBar<Value extends string>(props: ComponentProps<typeof OptionBar<Value>>) {
  return (
    <Column gap="xs">
      <AppText aria-hidden variant="label" color="secondary" style={{ paddingHorizontal: SPACE.xs }}>
        {props.label}
      </AppText>
      <OptionBar {...props} />
    </Column>
  );
}

export function AppearanceGroup() {
  const { t } = useLocalizer();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(selectPreferences);
  return (
    <TitledGroup title={t('settings.appearance')}>
      <Card style={{ padding: SPACE.md }}>
        <LabeledOptionBar
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS.map((value) => ({
            value,
            label: value === 'system' ? t('settings.option.system') : NATIVE_LANGUAGE_NAMES[value],
          }))}
          selectedValue={preferences.language}
          onSelect={(language) => dispatch(updatePreferences({ language }))}
        />
        <LabeledOptionBar
          label={t('settings.theme')}
          options={THEME_OPTIONS.map((value) => ({ value, label: t(`settings.option.${value}`) }))}
          selectedValue={preferences.theme}
          onSelect={(theme) => dispatch(updatePreferences({ theme }))}
        />
      </Card>
    </TitledGroup>
  );
}
