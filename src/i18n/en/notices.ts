export const notices = {
  refusals: {},
};
