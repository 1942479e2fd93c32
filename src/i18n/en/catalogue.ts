export const catalogue = {
  refusals: {},
};
