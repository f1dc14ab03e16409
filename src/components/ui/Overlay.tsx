import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface OverlayProps {
  /** The accessible name. */
  label: string;
  /** Pass true while a system picker or share sheet is open. On iOS it would otherwise lie beneath the overlay. */
  isCovered?: boolean;
  /** Runs on Android's Back button and on the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * An iOS Modal is a view controller. It is never presented beside another, and if it unmounts while a picker or a nested
 * Modal is still closing, it stays presented and blocks every touch. A window overlay has neither limit.
 */
function WindowOverlay({ isCovered = false, children }: OverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={!isCovered}>
      {/* One native child, because the overlay ignores the order of several. */}
      <View collapsable={false} style={isCovered ? styles.hidden : styles.visible}>
        {children}
      </View>
    </FullWindowOverlay>
  );
}

function ModalOverlay({ label, onRequestClose, children }: OverlayProps): ReactElement {
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onRequestClose}>
      {children}
    </Modal>
  );
}

/** Renders `children` over the whole app, for as long as it is mounted. */
export function Overlay(props: OverlayProps): ReactElement {
  return Platform.OS === 'ios' ? <WindowOverlay {...props} /> : <ModalOverlay {...props} />;
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
