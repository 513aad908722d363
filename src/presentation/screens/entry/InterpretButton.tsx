import { Keyboard } from 'react-native';
import { Button } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import { useAppNavigation } from '../../navigation/routes';
import { selectCanInterpret } from '../../store/entrySelectors';
import { interpretEntry } from '../../store/entryThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useServices } from '../../useServices';

export function InterpretButton({ placement }: { placement: 'footer' | 'keypad' }) {
  const { t } = useLocalizer();
  const { haptics } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const canInterpret = useAppSelector(selectCanInterpret);

  const openResults = () => {
    Keyboard.dismiss();
    haptics.playLightImpact();
    dispatch(interpretEntry());
    navigation.navigate('Results');
  };

  const commonProps = { label: t('entry.interpret'), isDisabled: !canInterpret, onPress: openResults };
  if (placement === 'keypad') return <Button {...commonProps} size="compact" />;
  return <Button {...commonProps} icon="pulse" testID="interpret-button" />;
}
