export const home = {
  refusals: {},
};
