import type { Column, SheetChoices } from './types';

/** A sheet may give a price both ways. Beside 税込価格, a bare 価格 is the one before tax. */
export function taxOf(price: Column, columns: Column[]): boolean | null {
  const twin = columns.find(
    ({ field, servingMl, includesTax }) =>
      field === 'price' && servingMl === price.servingMl && includesTax !== null,
  );
  return price.includesTax ?? (twin ? !twin.includesTax : null);
}

/** What staff must say before the prices in these columns can be imported. */
export function priceQuestionsOf(columns: Column[]) {
  const prices = columns.filter(({ field }) => field === 'price');
  return {
    tax: prices.some((price) => taxOf(price, columns) === null),
    size:
      prices.some(({ servingMl }) => servingMl === null) &&
      !columns.some(({ field }) => field === 'servingMl'),
  };
}

export function unansweredIn(
  columns: Column[],
  { pricesIncludeTax, servingMl }: Pick<SheetChoices, 'pricesIncludeTax' | 'servingMl'>,
) {
  const asked = priceQuestionsOf(columns);
  const answers = { tax: pricesIncludeTax, size: servingMl };
  return (['tax', 'size'] as const).filter((question) => asked[question] && answers[question] === null);
}
