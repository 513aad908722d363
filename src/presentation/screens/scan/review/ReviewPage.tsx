import { useCallback, useDeferredValue, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Column, Row, SPACE, useAnnouncement } from '../../../../design-system';
import type { ScanResult } from '../../../../domain/scan/scanTypes';
import type { Photo } from '../../../../ports/PhotoFiles';
import { PatientCheck } from '../../../components/PatientCheck';
import { Sheet } from '../../../components/Sheet';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { getPageColumnStyle } from '../../../layout/PageFrame';
import { PageScrollView } from '../../../layout/PageScrollView';
import { StackPage } from '../../../layout/StackPage';
import { useLayoutClass } from '../../../layout/useLayoutClass';
import { PhotoCard } from '../photo/PhotoCard';
import { PhotoViewer } from '../photo/PhotoViewer';
import { ChannelCards } from './ChannelCards';
import { ReviewFooter } from './ReviewFooter';
import { createReviewRows, type ReviewRow } from './reviewRows';
import { useScanApplication } from './useScanApplication';

/** Below this width, at a font scale of 1, the header has room only for the icon of Retake. */
const MIN_LABELED_ACTION_WIDTH = 375;
const MAX_PHOTO_HEIGHT_RATIOS = { oneColumn: 0.3, twoColumns: 0.62 };

interface Props {
  photo: Photo;
  result: ScanResult;
  onRetake: () => void;
}

export function ReviewPage({ photo, result, onRetake }: Props) {
  const { t, formatNumber } = useLocalizer();
  const { width, height, fontScale } = useWindowDimensions();
  const { hasTwoColumns } = useLayoutClass();
  const [rows, setRows] = useState(() => createReviewRows(result, formatNumber));
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { isPatientCheckOpen, closePatientCheck, requestApply, applyRows } = useScanApplication(rows);
  const subtitle = t('scan.review.subtitle', { count: result.rows.length });
  useAnnouncement(subtitle);

  const replaceRow = useCallback((changedRow: ReviewRow) => {
    setRows((currentRows) =>
      currentRows.map((row) => (row.fieldKey === changedRow.fieldKey ? changedRow : row)),
    );
  }, []);

  const openViewer = useCallback(() => {
    Keyboard.dismiss();
    setIsViewerOpen(true);
  }, []);

  // The outlines on the photo follow an edit at low priority, after the keystroke is drawn.
  const outlinedRows = useDeferredValue(rows);

  const maxPhotoHeight = height * MAX_PHOTO_HEIGHT_RATIOS[hasTwoColumns ? 'twoColumns' : 'oneColumn'];
  const photoSection = (
    <PhotoCard photo={photo} rows={outlinedRows} maxPhotoHeight={maxPhotoHeight} onPress={openViewer} />
  );
  const channelCards = <ChannelCards photo={photo} rows={rows} onRowChange={replaceRow} />;

  return (
    <StackPage
      title={t('scan.review.title')}
      subtitle={subtitle}
      width="wide"
      isScrollable={!hasTwoColumns}
      action={
        <Button
          variant="raised"
          size="compact"
          icon="camera-outline"
          isIconOnly={width < MIN_LABELED_ACTION_WIDTH * fontScale}
          label={t('scan.retake')}
          onPress={onRetake}
        />
      }
      footer={<ReviewFooter rows={rows} onApply={requestApply} />}
    >
      {hasTwoColumns ? (
        // Only the rows scroll, so that the photo stays beside each of them.
        <Row fill align="stretch" gap="xxs" style={[getPageColumnStyle('wide'), styles.columns]}>
          <Column fill style={styles.photoColumn}>
            {photoSection}
          </Column>
          <Column fill>
            <PageScrollView bottomPadding={SPACE.lg}>
              <Column gap="md" style={styles.scrolledColumn}>
                {channelCards}
              </Column>
            </PageScrollView>
          </Column>
        </Row>
      ) : (
        <>
          {photoSection}
          {channelCards}
        </>
      )}
      {isViewerOpen && <PhotoViewer photo={photo} rows={rows} onClose={() => setIsViewerOpen(false)} />}
      {isPatientCheckOpen && (
        <Sheet title={t('entry.patientCheck.title')} onClose={closePatientCheck}>
          <PatientCheck keepOption="add" onResolved={applyRows} />
        </Sheet>
      )}
    </StackPage>
  );
}

// The margins are inside the scroll view, which would otherwise clip the shadows of the cards.
const styles = StyleSheet.create({
  columns: { paddingHorizontal: 0 },
  photoColumn: { paddingLeft: SPACE.lg },
  scrolledColumn: { paddingLeft: SPACE.md, paddingRight: SPACE.lg },
});
