import { G, Path, Rect } from '../../device/svg';
import { Canvas, Haze, INDIGO, INK, PAPER, ROUND_STROKE, Shape, VERMILION } from './shading';

export function NotebookDrawing() {
  return (
    <>
      <Path d="M40 84h8v13l-4-3-4 3z" fill={VERMILION} />
      <Rect x={21} y={12} width={62} height={78} rx={4} fill="#1d2c59" />
      <Shape d="M21 11h57q3 0 3 3v70q0 3-3 3H21z" tones={PAPER} turn="down" />
      <Shape d="M20 7h54q4 0 4 4v68q0 4-4 4H20q-2 0-2-2V9q0-2 2-2z" tones={INDIGO} />
      <Path
        d="M27 8v74M19 17h8M19 36h8M19 54h8M19 73h8"
        stroke="#f5edda"
        strokeWidth={1.3}
        {...ROUND_STROKE}
      />
      <Path
        d="M33 77a10 10 0 0 1 20 0 10 10 0 0 1 20 0M38 77a5 5 0 0 1 10 0M58 77a5 5 0 0 1 10 0M44 66a10 10 0 0 1 18 0"
        stroke="#8fa6dc"
        strokeOpacity={0.55}
        {...ROUND_STROKE}
      />
      <Shape d="M55 13h16v42H55z" tones={PAPER} />
      <Path
        d="M59.5 19.5l7-1M63 16.5q1 6-2.5 8 6-2 5 2.5M60 31q7-1.5 3 3.5 4 1 0 4t2.5 3.5"
        stroke={INK}
        strokeWidth={1.5}
        {...ROUND_STROKE}
      />
      <Rect x={60.5} y={46.5} width={5} height={5} rx={1} fill={VERMILION} />
    </>
  );
}

/** A tasting journal, stitched in the Japanese way. */
export function Notebook({ size }: { size: number }) {
  return (
    <Canvas size={size}>
      <Haze cx={50} cy={91} rx={42} ry={8} />
      <G transform="rotate(7 50 50)">
        <NotebookDrawing />
      </G>
    </Canvas>
  );
}
