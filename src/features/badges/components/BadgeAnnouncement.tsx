import type { ReactElement } from 'react';

import { AnnouncementOverlay } from './AnnouncementOverlay';
import { useUnannouncedBadges } from '../hooks/badgeQueryHooks';

/** Covers its parent while there are new badges. Mount it once, after the root navigator. */
export function BadgeAnnouncement(): ReactElement | null {
  const { badges, markAnnounced } = useUnannouncedBadges();
  if (badges.length === 0) return null;
  return <AnnouncementOverlay badges={badges} onDismiss={markAnnounced} />;
}
