import { useState, type ReactElement } from 'react';
import { SignOutSheet } from '@/components/settings/SignOutSheet';
import { Button } from '@/components/ui';

/** Offers sign-out on the screens from which Settings cannot be reached. */
export function SignOutLink(): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button label="Sign out" variant="link" onPress={() => setIsSheetVisible(true)} />
      <SignOutSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
