import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { LiveRegion } from './LiveRegion';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <LiveRegion role="alert" announcement={message}>
      <Row gap="xs" align="flex-start">
        <Icon name="alert-circle" size={17} color="red" />
        <AppText variant="small" color="red" style={styles.message}>
          {message}
        </AppText>
      </Row>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
