import type { community as english } from '../en/community';
import type { Japanese } from '../types';

export const community: Japanese<typeof english> = {
  refusals: {
    word_not_allowed: '「{{word}}」はレビューに使えません。表現を変えてください。',
    own_review: 'ご自身のレビューには行えません。',
    too_many_words: 'NGワードは{{limit}}件までです。不要なものを削除してください。',
  },
};
