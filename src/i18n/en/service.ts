export const service = {
  refusals: {},
};
