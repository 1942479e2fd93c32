import { createContext, use, type ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Stack } from './Stack';

interface Props {
  label: string;
  /** Android's back button, the Escape key and VoiceOver's scrub. */
  onDismiss: () => void;
  /** May open at any moment, such as while a sheet is closing or the share sheet is up. */
  interrupts?: boolean;
  children: ReactNode;
}

const InsideOverlay = createContext(false);

/**
 * Covers the whole app. On iOS a Modal is a view controller: it never appears beside another, and one that closes
 * beneath another stays there, empty, taking every touch. So there is only ever one, and the rest float above it.
 */
export function Overlay({ label, onDismiss, interrupts, children }: Props) {
  const nested = use(InsideOverlay);
  const content = (
    <Stack fill collapsable={false} onAccessibilityEscape={onDismiss}>
      <InsideOverlay value>{children}</InsideOverlay>
    </Stack>
  );
  if (Platform.OS === 'ios' && (nested || interrupts))
    return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      {content}
    </Modal>
  );
}
