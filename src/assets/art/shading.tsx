import { createContext, use, useId, type ReactNode } from 'react';
import { sharedGradientId, type Gradient } from '../../device/gradients';
import { Defs, Ellipse, LinearGradient, Path, RadialGradient, Stop, Svg } from '../../device/svg';

// Light falls from the upper left.

/** A material's colours, evenly spaced from its lit side to its shaded side. */
export type Tones = readonly string[];

export const CLAY: Tones = ['#fffdf6', '#f9f0dc', '#e9d9b9', '#bfa680'];
export const INDIGO: Tones = ['#5573b8', '#34508f', '#1d2c59'];
export const GOLD: Tones = ['#fbe9a9', '#dcb455', '#a67c2a'];
export const PAPER: Tones = ['#fffdf7', '#f5edda', '#dccfb2'];
export const SAKE: Tones = ['#fffbe6', '#f7e7ab', '#e6c673'];
export const INK = '#33291f';
export const VERMILION = '#c8452f';

export const ROUND_STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export const oval = (cx: number, cy: number, rx: number, ry = rx): string =>
  `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

/** A square picture, drawn on a grid of `units` by `units`. */
export function Canvas({
  size,
  units = 100,
  children,
}: {
  size: number;
  units?: number;
  children: ReactNode;
}) {
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${units} ${units}`} style={{ flexShrink: 0 }} aria-hidden>
      {children}
    </Svg>
  );
}

/** True around drawings that will be copied out of the page, which must carry their own gradients. */
export const SelfContained = createContext(false);

function Painted({ children, ...gradient }: Gradient & { children: (fill: string) => ReactNode }) {
  const ownId = useId();
  const sharedId = !use(SelfContained) && sharedGradientId(gradient);
  if (sharedId) return children(`url(#${sharedId})`);

  const { kind, geometry, stops } = gradient;
  const Blend = kind === 'linear' ? LinearGradient : RadialGradient;
  return (
    <>
      <Defs>
        <Blend id={ownId} {...geometry}>
          {stops.map(({ color, opacity }, at) => (
            <Stop key={at} offset={at / (stops.length - 1)} stopColor={color} stopOpacity={opacity} />
          ))}
        </Blend>
      </Defs>
      {children(`url(#${ownId})`)}
    </>
  );
}

const TURNS = {
  round: { kind: 'radial', geometry: { cx: '40%', cy: '42%', fx: '32%', fy: '36%', r: '70%' } },
  across: { kind: 'linear', geometry: { x2: '100%', y2: '0%' } },
  down: { kind: 'linear', geometry: { x2: '0%', y2: '100%' } },
} as const;

interface ShapeProps {
  d: string;
  tones: Tones;
  /** Which way the surface turns from the light: like a ball, a column or a slope. */
  turn?: keyof typeof TURNS;
  opacity?: number;
}

export function Shape({ d, tones, turn = 'round', opacity }: ShapeProps) {
  return (
    <Painted {...TURNS[turn]} stops={tones.map((color) => ({ color, opacity: 1 }))}>
      {(fill) => <Path d={d} fill={fill} opacity={opacity} />}
    </Painted>
  );
}

interface HazeProps {
  cx: number;
  cy: number;
  rx: number;
  ry?: number;
  color?: string;
  opacity?: number;
}

/** A soft shadow, blush or sheen, without the cost of a blur filter. */
export function Haze({ cx, cy, rx, ry = rx, color = '#000000', opacity = 0.4 }: HazeProps) {
  const stops = [1, 0.6, 0].map((share) => ({ color, opacity: opacity * share }));
  return (
    <Painted kind="radial" geometry={{}} stops={stops}>
      {(fill) => <Ellipse cx={cx} cy={cy} rx={rx} ry={ry} fill={fill} />}
    </Painted>
  );
}
