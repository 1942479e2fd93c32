export const learn = {
  refusals: {},
};
