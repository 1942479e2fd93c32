export const account = {
  refusals: {},
};
