import type { Prefecture } from '../catalogue/places';
import type { Sake } from '../catalogue/records';
import type { Style } from '../catalogue/vocabulary';
import { spotOf, stepsBetween, type Spot } from './flavourMap';

export interface Cluster {
  spot: Spot;
  sakes: Sake[];
}

/** The sakes that a guest has tried, sorted three ways. */
export interface Explored {
  clusters: Cluster[];
  /** How many have no place on the flavour map. */
  unmapped: number;
  styles: Record<Style, number>;
  prefectures: Partial<Record<Prefecture, Sake[]>>;
}

export function exploredBy(tried: readonly { sake: Sake; prefecture: Prefecture | null }[]): Explored {
  const explored: Explored = {
    clusters: [],
    unmapped: 0,
    styles: { junmai: 0, ginjo: 0, daiginjo: 0, honjozo: 0, other: 0 },
    prefectures: {},
  };
  for (const { sake, prefecture } of tried) {
    explored.styles[sake.style]++;

    if (prefecture) (explored.prefectures[prefecture] ??= []).push(sake);

    const spot = spotOf(sake);
    const cluster = spot && explored.clusters.find((other) => stepsBetween(other.spot, spot) === 0);
    if (cluster) cluster.sakes.push(sake);
    else if (spot) explored.clusters.push({ spot, sakes: [sake] });
    else explored.unmapped++;
  }
  return explored;
}
