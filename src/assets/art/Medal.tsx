import type { BadgeRule } from '../../../domain/journal/records';
import { Circle, G, Path } from '../../device/svg';
import { Canvas, GOLD, oval, ROUND_STROKE, Shape, type Tones } from './shading';

/** A rim of `lobes` petals. */
function flower(lobes: number, radius: number, petal: number): string {
  const corners = Array.from({ length: lobes + 1 }, (_, at) => {
    const angle = (2 * Math.PI * (at + 0.5)) / lobes;
    return `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(44 - radius * Math.cos(angle)).toFixed(2)}`;
  });
  return `M${corners.join(`A${petal} ${petal} 0 0 1 `)}z`;
}

// Each tier has its own outline, so that colour is not the only sign of it.
const BRONZE = { metal: ['#f5c9a0', '#c98650', '#8a5128'], rim: oval(50, 44, 38) };
const TIERS = [
  BRONZE,
  { metal: ['#ffffff', '#c9cfd8', '#848d9c'], rim: flower(8, 36.5, 20) },
  { metal: GOLD, rim: flower(16, 37, 8.5) },
  { metal: ['#ffffff', '#e6d6fb', '#a9c4ea', '#8a6cc0'], rim: flower(24, 38, 5) },
];
const LOCKED = {
  metal: ['#5c5c5c', '#474747', '#363636'],
  enamel: ['#303030', '#222222'],
  relief: '#7c7c7c',
};

const EMBLEMS: Record<BadgeRule, { enamel: Tones; d: string }> = {
  // Three different bottles.
  distinct_sakes: {
    enamel: ['#a95bcb', '#7a2fa0', '#4d1869'],
    d: 'M48 24h4v8c0 4 4 5 4 10v19q0 2-2 2h-8q-2 0-2-2V42c0-5 4-6 4-10zM46.5 45v12h7V45zM34.5 32h3v5c0 3 3.5 4 3.5 8v13q0 2-2 2h-6q-2 0-2-2V45c0-4 3.5-5 3.5-8zM33.5 47v8h5v-8zM60.5 37h7q-2.5 4-1 6.5c5 4 5 12 1.5 16.5h-8c-3.5-4.5-3.5-12.5 1.5-16.5q1.5-2.5-1-6.5z',
  },
  // A brush and its stroke.
  reviews_written: {
    enamel: ['#5b86cf', '#31559f', '#1c3167'],
    d: 'M62.5 25.5q2-2 4 0t0 4l-15 17-5-4.5zM45 43.5l5 4.5c-1 6-8 9-16 8.5 4-3 3-12 11-13zM35 60c8 1.5 13-1 19-3s11-2 14 1c-6-1-9 1-14 3.5S41 65 35 60z',
  },
  // The lantern at a bar's door.
  visits: {
    enamel: ['#e2705a', '#b83a29', '#7a1f16'],
    d: 'M43 23h14v4H43zM42 28.5h16q4 2.5 6 6.5H36q2-4 6-6.5zM35.3 36.5h29.4q1.3 3 1.4 6.7H33.9q.1-3.7 1.4-6.7zM33.9 44.8h32.2q-.1 3.7-1.4 6.7H35.3q-1.3-3-1.4-6.7zM36 53h28q-2 4-6 6.5H42q-4-2.5-6-6.5zM43 61h14v4H43z',
  },
  // Mount Fuji and the sun.
  regions_tried: {
    enamel: ['#45a9ac', '#1f7580', '#124752'],
    d: `M45 33h10q1.5 5 4 9l-3.5 3-2.8-3.5L50 45l-2.7-3.5-2.8 3.5-3.5-3q2.5-4 4-9zM39.8 44l5 4.2 2.5-3 2.7 3.5 2.7-3.5 2.5 3 5-4.2Q65 52 71 57H29q6-5 10.8-13z${oval(65, 32, 4.2)}`,
  },
  // An ear of rice, whose polishing makes the styles.
  styles_tried: {
    enamel: ['#69ab62', '#38783f', '#1f4a28'],
    d: [
      'M50 21q6 7 0 14-6-7 0-14zM49 37h2v30h-2z',
      ...[42, 51, 60].map((y) => `M48 ${y}q-11-1-11-11 10 1 11 11zM52 ${y}q11-1 11-11-10 1-11 11z`),
    ].join(''),
  },
};

interface Props {
  rule: BadgeRule;
  /** From 0 to 3: bronze, silver, gold, pearl. */
  tier: number;
  earned: boolean;
  size: number;
}

export function Medal({ rule, tier, earned, size }: Props) {
  const grade = TIERS[tier] ?? BRONZE;
  const emblem = EMBLEMS[rule];
  const { metal, enamel, relief } = earned
    ? { metal: grade.metal, enamel: emblem.enamel, relief: '#fff8e6' }
    : LOCKED;
  return (
    <Canvas size={size}>
      <Shape
        d="M30 66l19 7-9 26-7-9-12 2zM70 66l-19 7 9 26 7-9 12 2z"
        tones={earned ? enamel : metal}
        turn="across"
      />
      <Path d="M39.5 70l-6 18M60.5 70l6 18" stroke={relief} strokeOpacity={0.7} strokeWidth={2} />
      <G transform="translate(0 2)">
        <Path d={grade.rim} fillOpacity={0.35} />
      </G>
      <Shape d={grade.rim} tones={metal} turn="down" />
      <Shape d={oval(50, 44, 32)} tones={[...metal].reverse()} turn="down" />
      <Shape d={oval(50, 44, 29.5)} tones={enamel} />
      <G transform="translate(0.6 1.4)">
        <Path d={emblem.d} fillOpacity={0.3} fillRule="evenodd" />
      </G>
      <Path d={emblem.d} fill={relief} fillRule="evenodd" />
      {!earned && <Padlock />}
    </Canvas>
  );
}

function Padlock() {
  return (
    <>
      <Circle cx={78} cy={71} r={13} fill="#1a1a1a" stroke="#474747" strokeWidth={1.5} />
      <Path d="M74.5 70v-3a3.5 3.5 0 0 1 7 0v3" stroke="#9b9b9b" strokeWidth={1.8} {...ROUND_STROKE} />
      <Path d="M73.5 69h9q1.5 0 1.5 1.5v6q0 1.5-1.5 1.5h-9q-1.5 0-1.5-1.5v-6q0-1.5 1.5-1.5z" fill="#9b9b9b" />
    </>
  );
}
