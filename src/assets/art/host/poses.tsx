import type { ReactNode } from 'react';
import { G, Path } from '../../../device/svg';
import { BROWN_GLASS, GREEN_GLASS } from '../bottle/looks';
import { MasuDrawing } from '../Masu';
import { NotebookDrawing } from '../Notebook';
import { OchokoDrawing } from '../Ochoko';
import { ROUND_STROKE } from '../shading';
import { TokkuriDrawing } from '../Tokkuri';
import type { Mood } from './Face';
import { Brush, CeremonialCup, HouseBottle, Lantern, Phone, Scroll, Steam, Tray } from './props';

export interface Pose {
  mood: Mood;
  spectacles?: boolean;
  /** Moves the whole figure, and what he holds. */
  stance?: string;
  /** Moves the face, to turn or bow his head. */
  glance?: string;
  /** The part of the arms that shows beside the body. */
  arms?: string;
  /** The part that lies in front of it. */
  forearms?: string;
  hands: { x: number; y: number }[];
  holds?: ReactNode;
  /** What stands on the counter next to him. */
  beside?: ReactNode;
}

const placed = (transform: string, drawing: ReactNode) => <G transform={transform}>{drawing}</G>;

const ARM_ON_HIP = 'M148 124q30 18 0 30';
const HAND_ON_HIP = { x: 146, y: 154 };

export const POSES = {
  greeting: {
    mood: 'glad',
    arms: 'M54 138q-12 8-26 3M146 132q24-4 29-30',
    hands: [
      { x: 27, y: 140 },
      { x: 175, y: 99 },
    ],
    holds: <Lantern />,
  },
  serving: {
    mood: 'calm',
    glance: 'translate(-1 0)',
    arms: `M56 150q-10 10-22 6${ARM_ON_HIP}`,
    hands: [{ x: 33, y: 156 }, HAND_ON_HIP],
    holds: (
      <>
        <Tray />
        {placed('translate(2 81) scale(0.66)', <MasuDrawing />)}
      </>
    ),
  },
  pouring: {
    mood: 'calm',
    stance: 'translate(38 0)',
    glance: 'translate(-5 2)',
    arms: 'M56 128q-18-4-19-24M146 122q16 16-2 32',
    hands: [{ x: 37, y: 100 }],
    holds: placed(
      'translate(-7 103) rotate(-112) scale(0.46) translate(-30 -10)',
      <HouseBottle glass={GREEN_GLASS} />,
    ),
    beside: (
      <>
        {placed('translate(-2 132) scale(0.62)', <MasuDrawing />)}
        <Path d="M32 103q-4 3-3.5 36" stroke="#eef6fc" strokeWidth={3} {...ROUND_STROKE} />
      </>
    ),
  },
  waiting: {
    mood: 'calm',
    stance: 'rotate(3 100 190)',
    forearms: 'M49 138q2 20 25 23M151 138q-2 20-25 23',
    hands: [
      { x: 77, y: 161 },
      { x: 123, y: 161 },
    ],
    beside: (
      <>
        <Steam />
        {placed('translate(3 150) scale(0.46)', <OchokoDrawing />)}
      </>
    ),
  },
  scanning: {
    mood: 'intent',
    glance: 'translate(-5 0)',
    arms: 'M54 142q-12 8-24 0M146 136q16 2 24-16',
    hands: [
      { x: 30, y: 140 },
      { x: 171, y: 118 },
    ],
    holds: (
      <>
        {placed('rotate(-7 28 140)', <Phone />)}
        {placed('translate(159 85) scale(0.6)', <HouseBottle glass={BROWN_GLASS} />)}
      </>
    ),
  },
  writing: {
    mood: 'calm',
    spectacles: true,
    arms: 'M146 140q18 2 26-13',
    hands: [
      { x: 50, y: 163 },
      { x: 173, y: 125 },
    ],
    holds: (
      <>
        {placed('translate(-8 111) rotate(-10) scale(0.7)', <NotebookDrawing />)}
        <Brush />
      </>
    ),
  },
  teaching: {
    mood: 'intent',
    spectacles: true,
    arms: `M54 142q-20 4-30-12${ARM_ON_HIP}`,
    hands: [{ x: 24, y: 128 }, HAND_ON_HIP],
    holds: <Scroll />,
  },
  toasting: {
    mood: 'glad',
    stance: 'rotate(3 100 190)',
    glance: 'translate(-3 -2)',
    arms: `M54 132q-20-6-23-32${ARM_ON_HIP}`,
    hands: [{ x: 31, y: 98 }, HAND_ON_HIP],
    holds: <CeremonialCup />,
  },
  sorry: {
    mood: 'rueful',
    stance: 'rotate(-8 100 176)',
    glance: 'translate(-2 5)',
    arms: 'M54 130q-26-14-2-36M148 128q16 12 8 30',
    hands: [
      { x: 59, y: 91 },
      { x: 155, y: 160 },
    ],
    beside: placed('translate(202 156) rotate(96) scale(0.5)', <TokkuriDrawing />),
  },
} satisfies Record<string, Pose>;
