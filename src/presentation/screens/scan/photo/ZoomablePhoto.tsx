import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button, Column, Row, SPACE } from '../../../../design-system';
import type { Photo } from '../../../../ports/PhotoFiles';
import { useZoom } from '../../../components/zoom/useZoom';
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
  const { gesture, transform, settledScale, zoomTo } = useZoom({ viewport, content, testID: 'photo' });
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
          <Animated.View testID="zoomed-photo" style={[styles.content, zoomStyle]}>
            <OutlinedPhoto photo={photo} rows={rows} placement={placement} />
          </Animated.View>
        </View>
      </GestureDetector>
      <Row gap="lg" justify="center">
        <Button
          isIconOnly
          variant="tonal"
          icon="remove"
          label={t('scan.photo.zoomOut')}
          onPress={() => zoomTo(settledScale.get() - 1)}
        />
        <Button
          isIconOnly
          variant="tonal"
          icon="add"
          label={t('scan.photo.zoomIn')}
          onPress={() => zoomTo(settledScale.get() + 1)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, transformOrigin: 'top left' },
});
