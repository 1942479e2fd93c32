export const journal = {
  refusals: {},
};
