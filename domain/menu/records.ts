import type { Bilingual } from '../language';
import type { Instant } from '../time';

export interface MenuItem {
  id: string;
  sakeId: string;
  servingMl: number;
  /** Like every stored price, with or without tax as the menu's `pricesIncludeTax` says. */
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
  housePick: boolean;
  /** When it first went on the menu. */
  listedAt: Instant | null;
  /** When the bottle now being poured was opened. */
  openedAt: Instant | null;
}

export const ITEM_PICTURES = [
  'bowl',
  'edamame',
  'tofu',
  'sashimi',
  'fish',
  'skewers',
  'fried',
  'omelette',
  'cheese',
  'riceBall',
  'sweet',
  'beer',
  'highball',
  'wine',
  'soda',
  'tea',
] as const;
export type ItemPicture = (typeof ITEM_PICTURES)[number];

interface WareBasics extends Bilingual<'name' | 'description'> {
  id: string;
  priceJpy: number;
  onMenu: boolean;
}

export const FLIGHT_PICKS = 3;
export const MAX_FLIGHT_SAKES = 5;

export interface Flight extends WareBasics {
  kind: 'flight';
  pourMl: number;
  /** The bar's own set, in pouring order. With none, the guest picks from the menu. */
  sakeIds: string[];
  /** What a guest may not pick. */
  excludedIds: string[];
}

/** Food, or a drink other than sake. */
export interface Item extends WareBasics, Bilingual<'allergens'> {
  kind: 'item';
  categoryId: string;
  picture: ItemPicture;
  /** Null when the bar does not count it. */
  stock: number | null;
}

export const COVER_ID = 'cover';

export interface Cover extends WareBasics {
  kind: 'cover';
}

/** Whatever the bar sells beside sake by the glass. */
export type Ware = Flight | Item | Cover;

export interface Category extends Bilingual<'name'> {
  id: string;
}

export interface Pricing {
  pricesIncludeTax: boolean;
}

/** One document, so that opening the Menu costs a phone one read, and prices never arrive apart from their pricing. */
export interface Menu extends Pricing {
  offers: Record<string, Offer>;
  /** In the bar's order, on the menu or off it. */
  wares: Ware[];
  categories: Category[];
  /** The bar has answered whether its prices include tax. */
  pricingChosen: boolean;
  orderingPaused: boolean;
}

export const EMPTY_MENU: Menu = {
  offers: {},
  wares: [],
  categories: [
    { id: 'food', nameJa: 'おつまみ', nameEn: 'Food' },
    { id: 'drinks', nameJa: 'ドリンク', nameEn: 'Drinks' },
  ],
  pricesIncludeTax: false,
  pricingChosen: false,
  orderingPaused: false,
};

export interface MenuCollections {
  menu: Menu;
  /** Offers that are off the menu, by sake id. While a sake is on the menu, the menu's offer is the true one. */
  cellar: Offer;
  /** By the id that the phone gave each applied edit, so that a repeated request does nothing. */
  stockEdits: { sakeId: string } | { wareId: string };
}
