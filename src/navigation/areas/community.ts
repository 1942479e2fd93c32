import BlockedReviewersScreen from '../../screens/BlockedReviewersScreen';
import CommunityFeedScreen from '../../screens/CommunityFeedScreen';
import ReviewerScreen from '../../screens/ReviewerScreen';
import ModerationScreen from '../../screens/staff/ModerationScreen';
import WordFilterScreen from '../../screens/staff/WordFilterScreen';
import type { Area } from '../area';

export const community: Area = {
  guest: {
    Community: CommunityFeedScreen,
    Reviewer: ReviewerScreen,
    BlockedReviewers: BlockedReviewersScreen,
  },
  staff: { Moderation: ModerationScreen, WordFilter: WordFilterScreen },
};
