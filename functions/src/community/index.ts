import { reviewsToModerate, setReviewHidden } from './moderation';
import { reportReview, setKanpai } from './reactions';
import { communityFeed, reviewerName, sakeReviews } from './reading';
import { checkWording, filteredWords, setWordFiltered } from './wordFilter';

export const communityHandlers = {
  sakeReviews,
  communityFeed,
  reviewerName,
  checkWording,
  setKanpai,
  reportReview,
  reviewsToModerate,
  setReviewHidden,
  filteredWords,
  setWordFiltered,
};
