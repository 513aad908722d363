import { useState } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText, Button, FrostedPill, Touchable } from '../../../design-system';
import { useLocalizer } from '../../i18n/useLocalizer';
import type { Zoom } from './useZoom';
import { MAX_ZOOM_SCALE, MIN_ZOOM_SCALE } from './zoomTransform';

/** The pill floats over the content, so its label stays within the 44 pt target at any text size. */
const MAX_LABEL_FONT_SCALE = 1.3;

/** Zooms with one hand, in whole steps. The scale in the middle resets the view. */
export function ZoomControls({ zoom, style }: { zoom: Zoom; style?: StyleProp<ViewStyle> }) {
  const { t, formatNumber } = useLocalizer();
  const { settledScale, zoomTo } = zoom;
  const [scale, setScale] = useState(MIN_ZOOM_SCALE);
  useAnimatedReaction(
    () => Math.round(settledScale.get() * 10) / 10,
    (current, previous) => {
      if (current !== (previous ?? MIN_ZOOM_SCALE)) scheduleOnRN(setScale, current);
    },
  );

  const scaleText = `${formatNumber(scale)}×`;
  return (
    <FrostedPill style={[styles.pill, style]}>
      <Button
        isIconOnly
        variant="plain"
        icon="remove"
        label={t('common.zoom.out')}
        isDisabled={scale <= MIN_ZOOM_SCALE}
        onPress={() => zoomTo(Math.ceil(scale) - 1)}
      />
      <Touchable
        aria-label={t('common.zoom.reset', { scale: scaleText })}
        onPress={() => zoomTo(MIN_ZOOM_SCALE)}
        style={styles.reset}
      >
        <AppText variant="detailStrong" color="accent" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
          {scaleText}
        </AppText>
      </Touchable>
      <Button
        isIconOnly
        variant="plain"
        icon="add"
        label={t('common.zoom.in')}
        isDisabled={scale >= MAX_ZOOM_SCALE}
        onPress={() => zoomTo(Math.floor(scale) + 1)}
      />
    </FrostedPill>
  );
}

const styles = StyleSheet.create({
  pill: { flexDirection: 'row' },
  reset: { alignItems: 'center', justifyContent: 'center' },
});
