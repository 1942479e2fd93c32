import { reviewsToModerate, setReviewHidden } from './moderation';
import { reportReview, setKanpai } from './reactions';
import { communityFeed, sakeReviews } from './reading';
import { followedReviews, followedReviewers, reviewer, saveLine } from './reviewers';
import { checkWording, filteredWords, setWordFiltered } from './wordFilter';

export const communityHandlers = {
  sakeReviews,
  communityFeed,
  followedReviews,
  followedReviewers,
  reviewer,
  saveLine,
  checkWording,
  setKanpai,
  reportReview,
  reviewsToModerate,
  setReviewHidden,
  filteredWords,
  setWordFiltered,
};
