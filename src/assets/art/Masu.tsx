import { G, Path } from '../../device/svg';
import { Canvas, Haze, oval, ROUND_STROKE, Shape } from './shading';

const GLASS = ['#ffffff', '#dcecf7', '#b4cde6', '#a9c3e0', '#c5d9ee', '#ffffff'];
const TUMBLER = 'M31 13h38l-4.5 42a14.5 4.6 0 0 1-29 0z';

function CedarBox() {
  return (
    <>
      <Shape d="M9 54l41.4 15v27.5L11 81.8Q9 81 9 79z" tones={['#f0c88e', '#dba865']} turn="down" />
      <Shape d="M91 54L50 69v27.5l39-14.7q2-.8 2-2.8z" tones={['#cc9352', '#ad7338']} turn="down" />
      <Path
        d="M14 63q13 5.5 26 9M12 70q14 4 24 9M18 79q10 4.5 22 8M60 72q14-4 27-10M64 79q12-5.5 24-8.5M60 87q10-3 21-8"
        stroke="#8a5524"
        strokeOpacity={0.2}
        strokeWidth={0.6}
        {...ROUND_STROKE}
      />
      <Path
        d="M44.5 67l5.5 2v7l-5.5-2zM44.5 81l5.5 2v7l-5.5-2zM50 76l5.5-2v7L50 83zM50 90l5.5-2v6.4L50 96.5zM9 60.5l4.5 1.7v6.6L9 67.1zM91 54l-4.5 1.7v6.6l4.5-1.7zM91 67.2l-4.5 1.7v6.6l4.5-1.7z"
        fill="#7d4a1c"
        fillOpacity={0.4}
      />
      <Shape d="M50 40l41 14-41 15.3L9 54z" tones={['#f2d29f', '#fde9c4']} turn="down" />
      <Shape d="M50 43.6l31 10.5-31 11.4-31-11.4z" tones={['#a96f36', '#dcab6b']} turn="across" />
      <Shape d="M50 46.6l26.8 9L50 65.5l-26.8-9.9z" tones={['#d9c08c', '#f3e8c8', '#e9eef0']} turn="across" />
    </>
  );
}

function BrimmingGlass() {
  return (
    <>
      <Path d={oval(50, 55.8, 18.5, 6)} stroke="#ffffff" strokeOpacity={0.8} strokeWidth={0.8} fill="none" />
      <Shape d={TUMBLER} tones={GLASS} turn="across" opacity={0.68} />
      <Haze cx={52} cy={46} rx={13} ry={15} color="#fffbe6" opacity={0.5} />
      <G stroke="#ffffff" {...ROUND_STROKE}>
        <Path d={TUMBLER} strokeWidth={0.9} />
        <Path d="M43.5 38l1 19.5M50 39v19M56.5 38l-1 19.5" strokeOpacity={0.45} strokeWidth={0.7} />
        <Path d="M36.2 23l2.7 27" strokeOpacity={0.9} strokeWidth={2.2} />
      </G>
      <Shape
        d="M56 17c5 2 5.5 6 5 13l-1.8 22q-.5 5-4.2 8 9 .5 14-5.2-3.4-1-3.2-5L70 13z"
        tones={['#ffffff', '#e3f0fa', '#ffffff']}
        turn="down"
        opacity={0.85}
      />
      <Shape
        d="M30 12.5C30 7.5 39 5 50 5s20 2.5 20 7.5c0 4-9 6.5-20 6.5s-20-2.5-20-6.5z"
        tones={['#ffffff', '#eef6fc', '#c3d8ec']}
      />
      <Path d="M30.4 13c1.6 8 37.6 8 39.2 0" stroke="#ffffff" strokeWidth={1.3} {...ROUND_STROKE} />
      <Path
        d="M74 22q3 4.4 3 6.4a3 3 0 0 1-6 0q0-2 3-6.4zM72.5 36q2 3 2 4.3a2 2 0 0 1-4 0q0-1.3 2-4.3z"
        fill="#eef6fc"
      />
    </>
  );
}

export function MasuDrawing() {
  return (
    <>
      <CedarBox />
      <BrimmingGlass />
    </>
  );
}

/** A mokkiri: a glass poured until it brims over into its cedar box. */
export function Masu({ size }: { size: number }) {
  return (
    <Canvas size={size}>
      <Haze cx={50} cy={86} rx={50} ry={14} />
      <MasuDrawing />
    </Canvas>
  );
}
