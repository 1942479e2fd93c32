export const ordering = {
  refusals: {},
};
