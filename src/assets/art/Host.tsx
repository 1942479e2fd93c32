import { memo } from 'react';
import { G } from '../../device/svg';
import { Arms, Body, Hand } from './host/Body';
import { Face } from './host/Face';
import { POSES, type Pose } from './host/poses';
import { Canvas, Haze } from './shading';

export type HostPose = keyof typeof POSES;

/** The master of the house: an old sake flask with a moustache. */
export const Host = memo(function Host({ pose, size }: { pose: HostPose; size: number }) {
  const { mood, spectacles, stance, glance, arms, forearms, hands, holds, beside }: Pose = POSES[pose];
  return (
    <Canvas key={pose} size={size} units={200}>
      {beside}
      <G transform={stance}>
        <Haze cx={102} cy={189} rx={58} ry={9} />
        {arms ? <Arms d={arms} /> : null}
        <Body />
        <G transform={glance}>
          <Face mood={mood} spectacles={spectacles} />
        </G>
        {holds}
        {forearms ? <Arms d={forearms} /> : null}
        {hands.map((hand) => (
          <Hand key={hand.x} {...hand} />
        ))}
      </G>
    </Canvas>
  );
});
