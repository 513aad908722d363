import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Column, SPACE } from '../../../../design-system';
import type { Photo } from '../../../../ports/PhotoFiles';
import { useZoom } from '../../../components/zoom/useZoom';
import { ZoomControls } from '../../../components/zoom/ZoomControls';
import type { Size } from '../../../components/zoom/zoomTransform';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { useBottomClearance } from '../../../layout/useBottomClearance';
import type { ReviewRow } from '../review/reviewRows';
import { OutlinedPhoto } from './OutlinedPhoto';
import { fitRegion, getWholeRegion } from './photoGeometry';

export function ZoomablePhoto({ photo, rows }: { photo: Photo; rows: ReviewRow[] }) {
  const { t } = useLocalizer();
  const { width, height } = useWindowDimensions();
  const paddingBottom = useBottomClearance() + SPACE.lg;
  const [viewport, setViewport] = useState<Size>({ width, height });

  const placement = fitRegion(photo, getWholeRegion(photo), viewport);
  const content = { width: photo.width * placement.scale, height: photo.height * placement.scale };
  const zoom = useZoom({ viewport, content, testID: 'photo' });
  // The worklet must capture only the shared value: a gesture cannot be copied to the UI thread.
  const { gesture, transform } = zoom;
  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <Column fill gap="lg" style={{ paddingBottom }}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('scan.photo.description')}
          collapsable={false}
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={styles.viewport}
        >
          <Animated.View style={[styles.content, zoomStyle]}>
            <OutlinedPhoto photo={photo} rows={rows} placement={placement} />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomControls zoom={zoom} style={styles.controls} />
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
  controls: { alignSelf: 'center' },
});
