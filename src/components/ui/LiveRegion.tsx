import { useEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { announceOnIos } from '@/services/feedback/announceOnIos';
import { Column } from './Layout';

interface LiveRegionProps extends ComponentProps<typeof Column> {
  /** The spoken form of `children`. */
  announcement: string;
}

/** A screen reader speaks it when it changes, and with the `alert` role also when it appears. */
export function LiveRegion({ announcement, ...columnProps }: LiveRegionProps): ReactElement {
  const lastAnnouncement = useRef(columnProps.role === 'alert' ? undefined : announcement);

  useEffect(() => {
    if (announcement !== lastAnnouncement.current) announceOnIos(announcement);
    lastAnnouncement.current = announcement;
  }, [announcement]);

  // Text does not support `aria-live`, and view flattening would remove a layout-only View.
  return <Column aria-live="polite" collapsable={false} {...columnProps} />;
}
