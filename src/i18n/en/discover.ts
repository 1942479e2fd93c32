export const discover = {
  refusals: {},
};
