import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { AppText, Button, Column, Row } from '../../design-system';
import { useLocalizer } from '../i18n/useLocalizer';
import { PageFrame, type PageProps } from './PageFrame';

/** Above this, a pinned header would leave too little room for the content. */
const MAX_PINNED_FONT_SCALE = 1.3;

interface Props extends PageProps {
  title: string;
  subtitle?: string;
  /** A compact, raised button after the title. */
  action?: ReactNode;
}

/** A pushed page: a back button beside the title. */
export function StackPage({ title, subtitle, action, ...pageProps }: Props) {
  const { t } = useLocalizer();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const header = (
    <Row gap="md">
      <Button
        isIconOnly
        variant="raised"
        icon="chevron-back"
        label={t('common.back')}
        onPress={() => navigation.goBack()}
      />
      <Column fill>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="detail" color="headerSecondary">
            {subtitle}
          </AppText>
        )}
      </Column>
      {action}
    </Row>
  );
  return <PageFrame {...pageProps} header={header} isHeaderPinned={fontScale <= MAX_PINNED_FONT_SCALE} />;
}
