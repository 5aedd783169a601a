export { BadgeAnnouncement } from './components/BadgeAnnouncement';
export { badgeAwardSchema } from './schema';
export {
  addRestoredBadgeAwards,
  deleteAllBadgeAwards,
  evaluateBadges,
  listBadgeAwards,
} from './services/badgeAwards';
