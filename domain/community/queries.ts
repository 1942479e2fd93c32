import { defineQuery } from '../query';

const newestFirst = { date: 'desc', serial: 'desc' } as const;

export const newestReviews = defineQuery('reviews', { match: ['hidden'], sort: newestFirst });
export const reviewsByAuthor = defineQuery('reviews', { match: ['authorId', 'hidden'], sort: newestFirst });
export const newestOfSake = defineQuery('reviews', { match: ['sakeId', 'hidden'], sort: newestFirst });
export const highestOfSake = defineQuery('reviews', {
  match: ['sakeId', 'hidden'],
  sort: { stars: 'desc', ...newestFirst },
});
export const lowestOfSake = defineQuery('reviews', {
  match: ['sakeId', 'hidden'],
  sort: { stars: 'asc', ...newestFirst },
});
export const reportedFirst = defineQuery('reviews', { sort: { reported: 'desc', ...newestFirst } });

export const userByAuthorId = defineQuery('users', { match: ['authorId'] });

export const everyonesLists = defineQuery('lists', {});

export const reviewsOfGuest = defineQuery('reviews', { match: ['userId'] });
export const kanpaisFromGuest = defineQuery('kanpais', { match: ['userId'] });
export const kanpaisToGuest = defineQuery('kanpais', { match: ['reviewerId'] });
export const reportsFromGuest = defineQuery('reports', { match: ['userId'] });
export const reportsAboutGuest = defineQuery('reports', { match: ['reviewerId'] });
