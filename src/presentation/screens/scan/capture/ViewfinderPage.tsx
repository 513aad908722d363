import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, PALETTES, RADIUS, SPACE } from '../../../../design-system';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { getPageColumnStyle } from '../../../layout/PageFrame';
import { StackPage } from '../../../layout/StackPage';
import { useBottomClearance } from '../../../layout/useBottomClearance';
import { DarkSurface } from '../DarkSurface';

interface Props {
  /** Fills the viewfinder. */
  children: ReactNode;
  /** Under the viewfinder, within reach of the thumb. */
  controls: ReactNode;
}

/** The layout that the camera and the reading step share, so that the picture stays where it was. */
export function ViewfinderPage({ children, controls }: Props) {
  const { t } = useLocalizer();
  const paddingBottom = useBottomClearance() + SPACE.lg;
  return (
    <DarkSurface>
      <StackPage title={t('scan.title')} subtitle={t('scan.subtitle')} isScrollable={false}>
        <Column fill gap="lg" style={[getPageColumnStyle('readable'), { paddingBottom }]}>
          <View style={styles.viewfinder}>{children}</View>
          <Column gap="lg" style={styles.controls}>
            {controls}
          </Column>
        </Column>
      </StackPage>
    </DarkSurface>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: PALETTES.dark.card,
  },
  controls: { width: '100%', maxWidth: 420, minHeight: 136, alignSelf: 'center', justifyContent: 'center' },
});
