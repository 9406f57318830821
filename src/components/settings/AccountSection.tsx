import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '@/components/illustrations';
import { SyncStatusRow } from '@/components/sync/SyncStatusRow';
import { AppText, ListGroup, ListRow, Row, SectionCaption } from '@/components/ui';
import { useAccount, useSettings } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useRuntime';
import { SPACING } from '@/theme/metrics';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { ProfileSheet } from './ProfileSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const account = useAccount();
  const { appVersion } = useServices();
  const { displayName, region } = useSettings();
  const [visibleSheet, setVisibleSheet] = useState<'profile' | 'signOut' | 'deleteAccount'>();

  function closeSheet(): void {
    setVisibleSheet(undefined);
  }

  function startSignOut(): void {
    void account.refresh();
    setVisibleSheet('signOut');
  }

  return (
    <>
      <SectionCaption>Account</SectionCaption>
      <ListGroup>
        <ListRow icon="mail-outline" title="Email" subtitle={account.user.email} />
        <ListRow
          icon="person-outline"
          title="Your details"
          subtitle={[displayName, region].filter(Boolean).join(' · ') || 'Add your name and region'}
          onPress={() => setVisibleSheet('profile')}
        />
        <SyncStatusRow />
      </ListGroup>
      <ListGroup>
        <ListRow icon="log-out-outline" tone="neutral" title="Sign out" onPress={startSignOut} />
        <ListRow
          icon="trash-outline"
          tone="red"
          title="Delete account"
          onPress={() => setVisibleSheet('deleteAccount')}
        />
      </ListGroup>
      <Row justify="center" style={styles.version}>
        <Logo size={18} />
        <AppText variant="small" color="secondary">
          Evenwater {appVersion}
        </AppText>
      </Row>
      <ProfileSheet isVisible={visibleSheet === 'profile'} onClose={closeSheet} />
      <SignOutSheet isVisible={visibleSheet === 'signOut'} onClose={closeSheet} />
      <DeleteAccountSheet isVisible={visibleSheet === 'deleteAccount'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: SPACING.md } });
