import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { AppText, Button, Column, Row } from '../../../../design-system';
import type { Photo } from '../../../../ports/PhotoFiles';
import { useLocalizer } from '../../../i18n/useLocalizer';
import { PageFrame } from '../../../layout/PageFrame';
import { DarkSurface } from '../DarkSurface';
import type { ReviewRow } from '../review/reviewRows';
import { ZoomablePhoto } from './ZoomablePhoto';

interface Props {
  photo: Photo;
  rows: ReviewRow[];
  onClose: () => void;
}

/** The whole photo over the review, visible while it is mounted. */
export function PhotoViewer({ photo, rows, onClose }: Props) {
  const { t } = useLocalizer();
  const header = (
    <Row gap="md">
      <Button isIconOnly variant="raised" icon="close" label={t('common.close')} onPress={onClose} />
      <Column fill>
        <AppText role="heading" variant="heading">
          {t('scan.photo.title')}
        </AppText>
        <AppText variant="detail" color="headerSecondary">
          {t('scan.photo.hint')}
        </AppText>
      </Column>
    </Row>
  );
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <DarkSurface>
          <PageFrame header={header} width="wide" isScrollable={false}>
            <ZoomablePhoto photo={photo} rows={rows} />
          </PageFrame>
        </DarkSurface>
      </GestureHandlerRootView>
    </Modal>
  );
}
