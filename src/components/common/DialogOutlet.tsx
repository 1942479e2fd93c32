import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDialogOutlet, type OpenQuestion } from '../../context/dialogs';
import { useOnline } from '../../context/online';
import { useTranslation } from '../../i18n';
import { colors, radius, space } from '../../theme';
import { Button } from './Button';
import { Card } from './Card';
import { Overlay } from './Overlay';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const TOP_BAR_HEIGHT = 60;
const OFFLINE_BANNER_HEIGHT = 52;

/** Where the app's alerts and toasts appear. */
export function DialogOutlet() {
  const shown = useDialogOutlet();
  return (
    <>
      {shown?.toast ? <Toast text={shown.toast} /> : null}
      {shown?.question && <Alert {...shown.question} />}
    </>
  );
}

function Alert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  cancellable,
  answer,
}: OpenQuestion) {
  const { t } = useTranslation();
  return (
    <Overlay interrupts label={title} onDismiss={() => answer(false)}>
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Card padding="xxl" gap="md" style={styles.alert}>
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
          {message ? <Text align="center">{message}</Text> : null}
          <Row wrap gap="md" style={styles.buttons}>
            {cancellable && (
              <Button
                kind="secondary"
                size="small"
                label={cancelLabel ?? t('common.cancel')}
                onPress={() => answer(false)}
                style={[styles.button, styles.cancel]}
              />
            )}
            <Button
              kind={destructive ? 'danger' : 'primary'}
              size="small"
              label={confirmLabel ?? t('common.ok')}
              onPress={() => answer(true)}
              style={styles.button}
            />
          </Row>
        </Card>
      </ScrollView>
    </Overlay>
  );
}

function Toast({ text }: { text: string }) {
  const { top } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const banner = useOnline() ? 0 : OFFLINE_BANNER_HEIGHT * fontScale;
  return (
    <Stack style={[styles.toastLane, { top: top + banner + TOP_BAR_HEIGHT }]}>
      <Stack role="status" style={styles.toast}>
        <Text variant="label" color="ink" align="center">
          {text}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.xl },
  alert: { width: '100%', maxWidth: 320 },
  buttons: { marginTop: space.md },
  button: { flexGrow: 1, minWidth: '45%', borderRadius: radius.field },
  cancel: { backgroundColor: colors.strongRule },
  toastLane: {
    position: 'absolute',
    left: space.xl,
    right: space.xl,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderRadius: radius.banner,
    backgroundColor: colors.paper,
  },
});
