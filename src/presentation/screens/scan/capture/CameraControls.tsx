import { ActivityIndicator, View } from 'react-native';
import {
  AppText,
  createThemedStyles,
  Icon,
  RADIUS,
  Row,
  SPACE,
  Touchable,
  useColors,
  type IconName,
} from '../../../../design-system';
import { useLocalizer } from '../../../i18n/useLocalizer';

/** The controls share one row with the viewfinder above it, so their captions grow less than body text. */
const MAX_CAPTION_FONT_SCALE = 1.5;

function SideControl({ icon, caption, isOn }: { icon: IconName; caption: string; isOn?: boolean }) {
  const styles = useStyles();
  return (
    <>
      <View style={[styles.sideIcon, isOn && styles.sideIconOn]}>
        <Icon name={icon} size={24} color={isOn ? 'onFill' : 'text'} />
      </View>
      <AppText variant="label" color="secondary" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
        {caption}
      </AppText>
    </>
  );
}

interface Props {
  isReady: boolean;
  isBusy: boolean;
  isTorchOn: boolean;
  onTakePhoto: () => void;
  onPickPhoto: () => void;
  onToggleTorch: () => void;
}

export function CameraControls({
  isReady,
  isBusy,
  isTorchOn,
  onTakePhoto,
  onPickPhoto,
  onToggleTorch,
}: Props) {
  const { t } = useLocalizer();
  const colors = useColors();
  const styles = useStyles();
  return (
    <Row>
      <Touchable
        aria-label={t('scan.pickPhoto')}
        disabled={isBusy}
        onPress={onPickPhoto}
        style={styles.sideControl}
      >
        <SideControl icon="images-outline" caption={t('scan.camera.gallery')} />
      </Touchable>
      <Touchable
        aria-label={t('scan.camera.shutter')}
        aria-busy={isBusy}
        disabled={!isReady || isBusy}
        onPress={onTakePhoto}
        style={styles.shutterRing}
      >
        <View style={[styles.shutter, !isReady && styles.shutterDisabled]}>
          {isBusy && <ActivityIndicator aria-hidden color={colors.onFill} />}
        </View>
      </Touchable>
      <Touchable
        role="switch"
        aria-label={t('scan.camera.torch')}
        aria-checked={isTorchOn}
        onPress={onToggleTorch}
        style={styles.sideControl}
      >
        <SideControl
          icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
          caption={t('scan.camera.torch')}
          isOn={isTorchOn}
        />
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full } as const;
  return {
    sideControl: { flex: 1, alignItems: 'center', gap: SPACE.xs },
    sideIcon: { ...circle, width: 52, height: 52, backgroundColor: colors.field },
    sideIconOn: { backgroundColor: colors.warning },
    shutterRing: { ...circle, width: 84, height: 84, borderWidth: 4, borderColor: colors.text },
    shutter: { ...circle, width: 68, height: 68, backgroundColor: colors.text },
    shutterDisabled: { backgroundColor: colors.secondary },
  };
});
