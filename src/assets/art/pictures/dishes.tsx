import { G, Path } from '../../../device/svg';
import { CLAY, Haze, INDIGO, INK, oval, PAPER, ROUND_STROKE, Shape, VERMILION, type Tones } from '../shading';

const GREENS: Tones = ['#c6e58a', '#7fb547', '#47792c'];
const GLAZE: Tones = ['#e9ad5f', '#b9692a', '#6f3512'];
const YOLK: Tones = ['#fff0a8', '#f6cd55', '#d49a2a'];
const TUNA: Tones = ['#f0707a', '#cc3348', '#8e1c31'];
const WHITE: Tones = ['#ffffff', '#f6f3ea', '#d5d0c2'];

function Plate({ tones = INDIGO }: { tones?: Tones }) {
  return (
    <>
      <Haze cx={51} cy={83} rx={44} ry={9} />
      <Shape d="M4 62v4a46 20 0 0 0 92 0v-4z" tones={tones.slice(1)} turn="across" />
      <Shape d={oval(50, 62, 46, 20)} tones={tones} />
    </>
  );
}

const Leaf = () => <Shape d="M14 52C8 34 22 20 40 16c12 14 14 30 2 42-10 5-22 3-28-6z" tones={GREENS} />;

const Lemon = () => (
  <>
    <Path d="M62 72l27-12c2 14-17 23-27 12z" fill="#f2cf2f" />
    <Path d="M65 71l21-9.5c0 9-13 16-21 9.5z" fill="#fdf3a6" />
  </>
);

export function Bowl() {
  return (
    <>
      <Haze cx={51} cy={86} rx={32} ry={7} />
      <Path d="M36 76h28v7c-4 5-24 5-28 0z" fill="#1d2c59" />
      <Path d={oval(50, 44, 40, 13)} fill="#d9d3c4" />
      <Shape d={oval(38, 41, 16, 14)} tones={GLAZE} />
      <Shape d={oval(62, 42, 16, 13)} tones={CLAY} />
      <Shape d={oval(50, 50, 12, 9)} tones={['#ffb066', '#ee7a2c', '#b34c14']} />
      <Shape d="M42 32c4-12 16-16 26-15-2 11-13 18-26 15z" tones={GREENS} />
      <Shape d="M10 44a40 13 0 0 0 80 0c-2 24-18 37-40 37S12 68 10 44z" tones={INDIGO} turn="across" />
      <Path
        d="M25 59l5 11M41 62l2 12M59 62l-2 12M75 59l-5 11"
        stroke="#dfe6f7"
        strokeWidth={2}
        {...ROUND_STROKE}
      />
    </>
  );
}

const POD = 'M0 0c5-9 13-10 19-6 5-5 13-5 18-1 7-4 15-2 21 5-5 9-14 11-21 8-5 4-13 4-18 1C12 10 4 7 0 0z';

export function Edamame() {
  return (
    <>
      <Plate tones={CLAY} />
      {['translate(18 52) rotate(-24)', 'translate(30 44) rotate(16)', 'translate(17 66) rotate(-3)'].map(
        (place) => (
          <G key={place} transform={place}>
            <Shape d={POD} tones={GREENS} turn="down" />
            <Path
              d="M9-2q3-3 6-1M25-3q3-3 6-1M42-3q3-2 6 0"
              stroke="#eaf7c8"
              strokeWidth={1.6}
              {...ROUND_STROKE}
            />
          </G>
        ),
      )}
    </>
  );
}

export function Tofu() {
  return (
    <>
      <Plate />
      <Shape d="M24 38l26 10v26L24 63z" tones={WHITE.slice(0, 2)} turn="down" />
      <Shape d="M76 38L50 48v26l26-11z" tones={WHITE.slice(1)} turn="across" />
      <Path d="M50 28l26 10-26 10-26-10z" fill="#ffffff" stroke="#e8e4d8" strokeWidth={0.6} />
      <Shape d="M42 37c0-12 16-12 16 0-4 3-12 3-16 0z" tones={YOLK} />
      <Path
        d={oval(39, 38, 3.4, 2) + oval(51, 42, 3.4, 2) + oval(62, 37, 3.4, 2)}
        stroke="#5f9c38"
        strokeWidth={1.8}
        fill="none"
      />
    </>
  );
}

export function Sashimi() {
  return (
    <>
      <Plate tones={CLAY} />
      <Leaf />
      {[22, 37, 52].map((x) => (
        <G key={x} transform={`translate(${x} ${28 + x / 6})`}>
          <Shape d="M9 0h13q3 0 2 4l-7 29q-1 3-4 3H2q-3 0-2-4L6 3q1-3 3-3z" tones={TUNA} turn="across" />
          <Path d="M8 9l11 3M6 17l11 3M4 25l11 3" stroke="#f9b4b8" strokeWidth={1} {...ROUND_STROKE} />
        </G>
      ))}
      <Shape d="M74 68c0-6 4-9 6-13 3 4 7 7 7 13-4 3-9 3-13 0z" tones={GREENS} />
    </>
  );
}

export function Fish() {
  return (
    <>
      <Plate />
      <Shape
        d="M7 56c14-22 46-24 69-7l18-12-5 16 6 15-19-10C54 74 24 74 7 56z"
        tones={['#6f7f8c', '#d8c7a0', '#f7efdc']}
        turn="down"
      />
      <Path d="M42 46l-4 16M53 46l-4 17M64 49l-3 12" stroke="#8a4a1c" strokeWidth={2.6} {...ROUND_STROKE} />
      <Path d="M27 44q6 10 0 21" stroke="#6b6355" strokeWidth={1.3} {...ROUND_STROKE} />
      <Path d={oval(19, 53, 2)} fill={INK} />
      <Lemon />
    </>
  );
}

export function Skewers() {
  return (
    <>
      <Plate tones={CLAY} />
      {['translate(6 62) rotate(-26)', 'translate(16 78) rotate(-26)'].map((place) => (
        <G key={place} transform={place}>
          <Path d="M0 0h84" stroke="#b08a4a" strokeWidth={2.4} {...ROUND_STROKE} />
          <Shape d={oval(29, 0, 10, 8.5)} tones={GLAZE} />
          <Shape d="M39-8h9v16h-9z" tones={GREENS} turn="down" />
          <Shape d={oval(56, 0, 9, 8.5)} tones={GLAZE} />
          <Shape d={oval(71, 0, 9, 8)} tones={GLAZE} />
        </G>
      ))}
    </>
  );
}

export function Fried() {
  return (
    <>
      <Plate />
      <Leaf />
      {['translate(50 38)', 'translate(34 57) rotate(70)', 'translate(62 54) rotate(-40)'].map((place) => (
        <G key={place} transform={place}>
          <Shape
            d="M-16-3q0-9 8-10 7-5 14 0 10 1 10 9 3 8-4 13-5 7-14 4-10 1-12-7-5-4-2-9z"
            tones={['#f6cd7c', ...GLAZE]}
          />
          <Path d="M-8-4l3-2M3-7l3 1M-2 3l3 1M8 2l2-2" stroke="#fde7b0" strokeWidth={1.6} {...ROUND_STROKE} />
        </G>
      ))}
      <Lemon />
    </>
  );
}

export function Omelette() {
  return (
    <>
      <Plate />
      {['translate(44 28)', 'translate(16 38)'].map((place) => (
        <G key={place} transform={place}>
          <Shape
            d="M3 9l9-7q2-2 7-2h13q9 0 9 9v12q0 4-3 7l-8 6z"
            tones={[...YOLK.slice(1), '#a8681c']}
            turn="across"
          />
          <Shape d="M9 7h15q9 0 9 9v11q0 9-9 9H9q-9 0-9-9V16q0-9 9-9z" tones={YOLK.slice(0, 2)} />
          <Path
            d="M14 22h5c5-6-9-8-10-1s4 9 10 8 9-4 8-10-5-7-13-7"
            stroke="#d49a2a"
            strokeWidth={1.3}
            {...ROUND_STROKE}
          />
        </G>
      ))}
    </>
  );
}

export function Cheese() {
  return (
    <>
      <Plate />
      <Path d="M16 48l46-24q18 4 21 17z" fill="#fff0a8" />
      <Shape d="M16 48l67-7v25l-67 6z" tones={YOLK.slice(1)} turn="across" />
      <Path
        d={oval(30, 59, 4.5) + oval(50, 54, 3) + oval(68, 56, 5.5) + oval(47, 64, 2.2) + oval(58, 34, 5, 2.2)}
        fill="#c48a22"
      />
    </>
  );
}

export function RiceBall() {
  return (
    <>
      <Plate />
      <Shape d="M40 21q10-11 20 0 14 16 20 35 3 16-14 17H34q-17-1-14-17 6-19 20-35z" tones={WHITE} />
      <Shape d="M37 48h26v25H37z" tones={['#35483a', '#16211a']} turn="across" />
      <Path d={oval(50, 33, 4.5)} fill={VERMILION} />
    </>
  );
}

export function Sweet() {
  return (
    <>
      <Plate />
      <Path d="M8 76l82-43" stroke="#d8b877" strokeWidth={2.6} {...ROUND_STROKE} />
      <Shape d={oval(74, 41, 13)} tones={['#ffe0e6', '#f5a3b5', '#cf6f88']} />
      <Shape d={oval(54, 51, 13)} tones={PAPER} />
      <Shape d={oval(34, 61, 13)} tones={GREENS} />
    </>
  );
}
