import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { Sake } from '../../../../domain/catalogue/records';
import { colors, space } from '../../../theme';
import { SakePicture } from '../SakePicture';

const PICTURE_SIZE = 200;

/** The bottle or its photo, in a soft pool of light. */
export function Stage({ sake }: { sake: Sake }) {
  const light = useId();
  return (
    <View aria-hidden style={styles.stage}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <RadialGradient id={light}>
            <Stop offset="0" stopColor={colors.strongRule} />
            <Stop offset="1" stopColor={colors.stage} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${light})`} />
      </Svg>
      <View style={styles.picture}>
        <SakePicture sake={sake} size={PICTURE_SIZE} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', backgroundColor: colors.stage },
  picture: { marginVertical: space.lg },
});
