// React Native's modal, drawn edge to edge and in the current orientation: an iPhone defaults to portrait only.
import { Modal as NativeModal, type ModalProps } from 'react-native';

export function Modal(props: ModalProps) {
  return (
    <NativeModal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      {...props}
    />
  );
}
