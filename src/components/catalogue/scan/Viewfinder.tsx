import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Torch } from '../../../device/camera/types';
import { useTranslation } from '../../../i18n';
import { colors, radius, space } from '../../../theme';
import { IconButton, Stack, Text } from '../../common';

/** Wider than any screen, so that the frame's shadow dims all that lies outside it. */
const SCRIM_SPREAD = 1200;

interface Props {
  preview: ReactNode;
  torch: Torch | null;
  /** Shown at the foot. */
  children: ReactNode;
}

/** The camera's picture behind a frame to aim with. */
export function Viewfinder({ preview, torch, children }: Props) {
  const { t } = useTranslation();
  return (
    <Stack style={styles.camera}>
      {preview}
      <Stack fill align="center" justify="center" gap="xxl" style={styles.guide}>
        <Stack style={styles.frame} />
        <Text variant="label" align="center">
          {t('catalogue.scan.aim')}
        </Text>
      </Stack>
      {torch && (
        <IconButton
          role="switch"
          aria-checked={torch.lit}
          label={t('catalogue.scan.torch')}
          icon={torch.lit ? 'flashlight' : 'flashlight-outline'}
          disc={torch.lit ? 'accent' : 'card'}
          onPress={torch.toggle}
          style={styles.torch}
        />
      )}
      <Stack style={styles.foot}>{children}</Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, overflow: 'hidden', backgroundColor: colors.stage },
  guide: { paddingHorizontal: space.xxl, paddingBottom: 140, pointerEvents: 'none' },
  frame: {
    height: '50%',
    maxHeight: 260,
    aspectRatio: 1,
    borderWidth: 3,
    borderColor: colors.accentText,
    borderRadius: radius.banner,
    boxShadow: `0 0 0 ${SCRIM_SPREAD}px ${colors.scrim}`,
  },
  torch: { position: 'absolute', top: space.lg, right: space.lg },
  foot: { position: 'absolute', left: space.lg, right: space.lg, bottom: space.lg },
});
