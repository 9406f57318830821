import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Icon name="alert-circle" size={17} color="red" />
      <AppText variant="small" color="red" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ message: { flex: 1 } });
