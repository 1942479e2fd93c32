export const space = {
  xxs: 2,
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  section: 32,
  break: 40,
} as const;
export type Space = keyof typeof space;

export const radius = { tag: 4, field: 8, card: 12, panel: 16, hero: 20, banner: 24, round: 999 } as const;

/** The least size of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** On a tablet, reading and forms keep to one column of this width. */
export const COLUMN_WIDTH = 640;

export const TABLET_WIDTH = 768;
