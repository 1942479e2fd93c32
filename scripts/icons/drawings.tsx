// Runs in the browser that scripts/icons/index.ts drives, so that the icons are made from the app's own artwork.
import { AppRegistry, View } from 'react-native';
import { Path } from 'react-native-svg';
import { LAUNCH_MARK, Logo, LogoGround, LogoMark } from '../../src/assets/art/Logo';
import { Canvas } from '../../src/assets/art/shading';

/** Keeps the mark inside the circle to which Android may crop an adaptive icon. */
const ADAPTIVE_SCALE = 0.52;

/** The mark in one colour, for the status bar and themed launchers. */
function Silhouette({ scale }: { scale: number }) {
  const glass = 'M30 12c0-9 40-9 40 0s-40 9-40 0zM31 21c9 5 29 5 38 0l-4 33c-2 7-28 7-30 0z';
  const drop = 'M79 20q5.5 8 5.5 11.5a5.5 5.5 0 0 1-11 0Q73.5 28 79 20z';
  const rim = 'M9 52l20-7 1.2 10c3 13 36.6 13 39.6 0L71 45l20 7-41 17z';
  const sides = 'M8 57l39.5 16.3V96L8 80zM92 57L52.5 73.3V96L92 80z';
  return (
    <Path
      d={glass + drop + rim + sides}
      fill="#ffffff"
      transform={`translate(50 50) scale(${scale}) translate(-50 -50)`}
    />
  );
}

const LAYERS = {
  square: (
    <>
      <LogoGround outline="M0 0h100v100H0z" />
      <LogoMark />
    </>
  ),
  mark: <LogoMark />,
  launch: <LogoMark scale={LAUNCH_MARK.scale} />,
  foreground: <LogoMark scale={ADAPTIVE_SCALE} />,
  monochrome: <Silhouette scale={ADAPTIVE_SCALE} />,
  notification: <Silhouette scale={1} />,
};

export type Drawing = keyof typeof LAYERS | 'rounded';

function Drawings() {
  return (
    <>
      <View testID="rounded">
        <Logo size={100} />
      </View>
      {Object.entries(LAYERS).map(([name, layer]) => (
        <View key={name} testID={name}>
          <Canvas size={100}>{layer}</Canvas>
        </View>
      ))}
    </>
  );
}

AppRegistry.registerComponent('drawings', () => Drawings);
AppRegistry.runApplication('drawings', { rootTag: document.querySelector('main') });
