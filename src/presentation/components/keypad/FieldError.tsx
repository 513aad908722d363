import { AppText, Icon, Row, useAnnouncement } from '../../../design-system';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row gap="xs" align="flex-start">
      <Icon name="alert-circle" size={16} color="critical" />
      <AppText variant="detail" color="critical">
        {message}
      </AppText>
    </Row>
  );
}
