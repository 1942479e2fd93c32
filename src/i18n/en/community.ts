export const community = {
  refusals: {},
};
