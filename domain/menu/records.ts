export interface MenuItem {
  id: string;
  sakeId: string;
  servingMl: number;
  /** Before tax. */
  priceJpy: number;
  stockServings: number;
}

/** How the bar sells one sake: its serving sizes and what is left. */
export interface Offer {
  sakeId: string;
  onMenu: boolean;
  /** When set, every size draws on these millilitres and each `stockServings` follows from them. */
  stockMl: number | null;
  items: MenuItem[];
}

/** One document, so that opening the Menu costs a phone one read. */
export interface Menu {
  offers: Record<string, Offer>;
  orderingPaused: boolean;
}

export const EMPTY_MENU: Menu = { offers: {}, orderingPaused: false };

export interface MenuCollections {
  menu: Menu;
  /** Offers that are off the menu, by sake id. While a sake is on the menu, the menu's offer is the true one. */
  cellar: Offer;
  /** By the id that the phone gave each applied edit, so that a repeated request does nothing. */
  stockEdits: { sakeId: string };
}
