export interface Gradient {
  kind: 'linear' | 'radial';
  geometry: Record<string, string>;
  /** Evenly spaced. */
  stops: { color: string; opacity: number }[];
}

/** The id of a gradient that every drawing may use. On a phone a drawing knows only its own. */
export const sharedGradientId: (gradient: Gradient) => string | undefined = () => undefined;
