import { type Ref, useCallback, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

/** The state behind the mock of expo-camera. */
export const fakeCamera = { isGranted: true, takePictureAsync: jest.fn() };

export function useCameraPermissions() {
  const [granted, setGranted] = useState(fakeCamera.isGranted);
  const refreshPermission = useCallback(() => setGranted(fakeCamera.isGranted), []);
  return [{ granted }, refreshPermission, refreshPermission];
}

/** A test fires `cameraReady` on the view with the testID "camera". */
export function CameraView({ ref }: { ref: Ref<unknown> }) {
  useImperativeHandle(ref, () => fakeCamera);
  return <View testID="camera" />;
}
