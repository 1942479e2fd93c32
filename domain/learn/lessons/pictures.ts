type Ingredient = 'ear' | 'sakeRice' | 'tableRice' | 'softWater' | 'hardWater' | 'koji' | 'yeast';
type Tool = 'steamer' | 'vat' | 'press' | 'label';
type Glass = `${'fresh' | 'cloudy' | 'golden' | 'amber' | 'sparkling' | 'iced' | 'wine'}Glass`;
type Vessel = 'saucer' | 'ochoko' | 'tokkuri' | 'masu';
type Scenery = 'snowflake' | 'blossom' | 'sun' | 'maple' | 'mountains';

/** The illustrations that a lesson may ask for. */
export type PictureName = Ingredient | Tool | Glass | Vessel | Scenery | 'melon' | 'apple';
