import type { Migration } from '../types';

interface Format1 {
  cart?: { lines?: { sakeId?: string }[] };
}

/** A cart line names all of its sakes, where it named one, and says that its price is before tax. */
export const listCartSakes: Migration = ({ cart, ...others }: Format1) => ({
  ...others,
  cart: cart && {
    ...cart,
    lines: (cart.lines ?? []).map(({ sakeId, ...line }) => ({
      ...line,
      sakeIds: [sakeId],
      pricesIncludeTax: false,
    })),
  },
});
