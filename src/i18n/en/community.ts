export const community = {
  refusals: {
    word_not_allowed: '“{{word}}” can’t be used in a review here. Please reword it.',
    own_review: 'That’s your own review.',
    too_many_words: 'The filter holds up to {{limit}} words. Remove one first.',
  },
};
