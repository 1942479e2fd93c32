export const journal = {
  refusals: {
    rating_superseded: 'You changed this rating more recently on another device, so we kept that one.',
    terms_not_accepted: 'Please accept the rules for reviews before you post one.',
    too_many_badges: 'A bar can have up to {{limit}} badges. Edit one that you no longer need.',
  },
};
