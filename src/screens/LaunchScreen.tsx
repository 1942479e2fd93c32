import { StyleSheet } from 'react-native';
import { LAUNCH_MARK, LogoMark } from '../assets/art/Logo';
import { Canvas } from '../assets/art/shading';
import { Stack } from '../components/common';
import { useTranslation } from '../i18n';
import { colors } from '../theme';

/** Continues the native launch screen while the session is read from the phone's storage. */
export default function LaunchScreen() {
  const { t } = useTranslation();
  return (
    <Stack
      accessible
      role="img"
      aria-label={t('common.appName')}
      fill
      align="center"
      justify="center"
      style={styles.page}
    >
      <Canvas size={LAUNCH_MARK.size}>
        <LogoMark scale={LAUNCH_MARK.scale} />
      </Canvas>
    </Stack>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.brand },
});
