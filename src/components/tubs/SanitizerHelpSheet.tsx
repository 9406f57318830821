import type { ReactElement } from 'react';
import { ProductIllustration } from '@/components/illustrations';
import { AppText, Button, Column, ListRow, Notice, Sheet } from '@/components/ui';

const ILLUSTRATION_HEIGHT = 56;

interface SanitizerHelpSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SanitizerHelpSheet({ isVisible, onClose }: SanitizerHelpSheetProps): ReactElement {
  return (
    <Sheet title="Which do I use?" isVisible={isVisible} onClose={onClose}>
      <AppText color="secondary">
        Sanitizer is the product that kills germs in the water. Find the one you add most often and
        read the ingredients on its label.
      </AppText>
      <Column>
        <ListRow
          leading={<ProductIllustration kind="chlorine" height={ILLUSTRATION_HEIGHT} />}
          title="Chlorine"
          subtitle="Usually granules. The label says chlorine, dichlor or sodium dichloroisocyanurate. Most salt-water tubs make chlorine too."
        />
        <ListRow
          leading={<ProductIllustration kind="bromine" height={ILLUSTRATION_HEIGHT} />}
          title="Bromine"
          subtitle="Often tablets in a floating dispenser. The label says bromine, bromide or BCDMH, even if it also mentions chlorine."
        />
      </Column>
      <Notice
        tone="accent"
        title="Starting from scratch?"
        message="Most starter kits come with chlorine. If the tub came filled and nobody knows what is in it, drain it and start with fresh water. Never mix the two."
      />
      <Button label="Got it" variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
