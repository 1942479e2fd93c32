export const legal = {
  refusals: {},
};
