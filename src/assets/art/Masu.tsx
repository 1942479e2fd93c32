import { Path } from 'react-native-svg';
import { Canvas, Haze, oval, ROUND_STROKE, SAKE, Shape } from './shading';

const GLASS = ['#e9dfb6', '#fffef6', '#fbf3cf', '#f0e0a6', '#dcc686', '#ece2bd'];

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
      <Shape d="M50 46.6l26.8 9L50 65.5l-26.8-9.9z" tones={['#fdf0bf', '#efd384', '#dcb45c']} turn="across" />
    </>
  );
}

function BrimmingGlass() {
  return (
    <>
      <Path d={oval(50, 55.8, 18, 5.8)} stroke="#fffbe6" strokeWidth={0.9} {...ROUND_STROKE} />
      <Shape d="M30.5 13h39l-5 42a14.5 4.6 0 0 1-29 0z" tones={GLASS} turn="across" opacity={0.95} />
      <Path d="M36 26l2.8 25" stroke="#ffffff" strokeWidth={2} {...ROUND_STROKE} />
      <Shape
        d="M29.5 13q0 5 3 7.5c3 2.5 5 0 8 1.5s3 5 6 5 2.5-4 5.5-4 3 4 3 8v8a2.8 2.8 0 0 0 5.6 0V27c0-5 2-5.5 5-5.5q4.9-1 4.9-8.5z"
        tones={['#f6df9b', '#e4bb5c']}
        turn="down"
      />
      <Path d="M57.6 45q2.4 3.6 2.4 5a2.4 2.4 0 0 1-4.8 0q0-1.4 2.4-5z" fill="#e0b555" />
      <Shape d={oval(50, 12, 20.6, 7)} tones={['#ffffff', '#fffdf2', '#f1e6c0']} />
      <Shape d={oval(50, 11.4, 18, 5.2)} tones={SAKE} />
      <Path d="M37 10.6q4-2.4 11-2.6" stroke="#ffffff" strokeWidth={1.4} {...ROUND_STROKE} />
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
