import { Modal } from 'react-native';
import type { DialogLayerProps } from './DialogLayer';
import { TapShield } from './TapShield';

/** A browser's Modal holds the focus and hears Escape. It lies above the host's shield, so it has its own. */
export const DialogLayer = ({ title, onRequestClose, children }: DialogLayerProps) => (
  <Modal transparent animationType="fade" aria-label={title} onRequestClose={onRequestClose}>
    {children}
    <TapShield />
  </Modal>
);
