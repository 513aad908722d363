import type { Ref } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { ColorSchemeContext, FontScalingContext, PALETTES, SPACE } from '../../../design-system';
import type { ViewHandle } from '../../layout/PageScrollView';
import { ReportDocument, type ReportProps } from './ReportDocument';

const MIN_IMAGE_WIDTH_PX = 1080;
/** In points. Narrower than this, the report wraps into a needlessly tall image. */
const MIN_LAYOUT_WIDTH = 520;

/**
 * The view that the shared image is captured from: the whole report at the image's size, on a light opaque
 * background and at the default text size, which bounds its height. The page covers it.
 */
export function ReportImageSource({ ref, ...reportProps }: ReportProps & { ref: Ref<ViewHandle> }) {
  const width = Math.max(MIN_LAYOUT_WIDTH, Math.ceil(MIN_IMAGE_WIDTH_PX / PixelRatio.get()));
  return (
    <View aria-hidden testID="overflow-allowed" style={styles.clip}>
      <View ref={ref} collapsable={false} testID="report-image" style={[styles.sheet, { width }]}>
        <ColorSchemeContext value="light">
          <FontScalingContext value={false}>
            <ReportDocument {...reportProps} />
          </FontScalingContext>
        </ColorSchemeContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  sheet: { position: 'absolute', padding: SPACE.xl, backgroundColor: PALETTES.light.card },
});
