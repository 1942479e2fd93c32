export const floor = {
  refusals: {},
};
