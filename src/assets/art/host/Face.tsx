import { G, Path } from '../../../device/svg';
import { Haze, INK, oval, ROUND_STROKE, Shape } from '../shading';
import { CLAY_SHADOW } from './Body';

const WHISKERS = ['#b3aea6', '#8b857c', '#67615a'];

// Each mood draws the left half of the face; the right half is its mirror image.
const MOODS = {
  calm: { eye: 'M73 112q7.5 6 15 0', browTilt: 0, mouth: 'M95 143.5q5 2.5 10 0' },
  glad: { eye: 'M73 114q7.5-6.5 15 0', browTilt: -4, mouth: 'M93.5 142.5q6.5 6 13 0' },
  intent: { eye: `M74 113q7-5 14-.5${oval(81, 113.6, 1.2, 2)}`, browTilt: -2, mouth: 'M95 143.5q5 3 10 0' },
  rueful: { eye: 'M73 116q8 2.5 15-2.5', browTilt: -18, mouth: 'M96 145q4-2 8 0' },
};

export type Mood = keyof typeof MOODS;

function HalfFace({ mood, spectacles }: Props) {
  const { eye, browTilt } = MOODS[mood];
  return (
    <>
      <Haze cx={69} cy={125} rx={12} ry={8} color="#dd9a72" opacity={0.3} />
      <G transform={`translate(0 ${spectacles ? -3 : 0}) rotate(${browTilt} 80 101)`}>
        <Shape d="M89 97c-8-4-18-1-23 8 8-2.5 15-2.5 22-2 4 0 4.5-4.5 1-6z" tones={WHISKERS} turn="down" />
      </G>
      <Path d={eye} stroke={INK} strokeWidth={2.4} {...ROUND_STROKE} />
      {spectacles ? (
        <Path
          d={`${oval(80.5, 114, 12, 11)}M92.5 112q3.5-3 7.5-3M68.5 112l-18-3`}
          stroke="#9a7429"
          strokeWidth={1.5}
          {...ROUND_STROKE}
        />
      ) : (
        <Path
          d="M68.5 113.5l-4.5-.5M69 117l-4 2"
          stroke={CLAY_SHADOW}
          strokeOpacity={0.35}
          {...ROUND_STROKE}
        />
      )}
      <Shape
        d="M100.3 128c-9-4.5-15 1-20 4.5-3.5 2.5-7 2.5-10 1 3 9 21 10.5 30 2z"
        tones={WHISKERS}
        turn="down"
      />
    </>
  );
}

interface Props {
  mood: Mood;
  spectacles?: boolean;
}

export function Face(props: Props) {
  return (
    <>
      <Haze cx={101} cy={139} rx={30} ry={7} color={CLAY_SHADOW} opacity={0.25} />
      <HalfFace {...props} />
      <G transform="translate(200 0) scale(-1 1)">
        <HalfFace {...props} />
      </G>
      <Shape d={oval(100, 123.5, 6.5, 5.8)} tones={['#fffaee', '#f0dfbf', '#cdb088']} />
      <Path d={MOODS[props.mood].mouth} stroke={INK} strokeWidth={1.9} {...ROUND_STROKE} />
    </>
  );
}
