import type { ReactElement, ReactNode } from 'react';
import { AppText } from './AppText';
import { Row } from './Layout';

interface AccentCardHeaderProps {
  caption: string;
  badge?: ReactNode;
}

export function AccentCardHeader({ caption, badge }: AccentCardHeaderProps): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <AppText variant="overline" color="onAccentSecondary">
        {caption}
      </AppText>
      {badge}
    </Row>
  );
}
