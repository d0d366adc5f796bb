import { useEffect, useEffectEvent } from 'react';
import { type ModalProps, Platform, View } from 'react-native';

/** Hides the app behind it from queries, and fires `onDismiss` after closing, on iOS only. */
export function FakeModal({ visible, onDismiss, children }: ModalProps) {
  const notifyDismissal = useEffectEvent(() => onDismiss?.());

  useEffect(() => {
    if (visible && Platform.OS === 'ios') return () => void setTimeout(() => notifyDismissal());
  }, [visible]);

  return visible ? (
    <View aria-modal testID="modal">
      {children}
    </View>
  ) : null;
}
