import { type ReactElement, useState } from 'react';
import { LiveScanner } from '@/components/inputs/LiveScanner';
import { MessageScreen } from '@/components/layout/MessageScreen';
import { ScreenLayout } from '@/components/layout/ScreenLayout';
import { useServices } from '@/contexts/ServicesContext';
import { useCameraPermission } from '@/hooks/inputs/useCameraPermission';

const TITLE = 'Scan Code';
const CAMERA_USAGE = 'Legible uses the camera only to read barcodes and QR codes. Nothing is recorded.';

export default function ScanScreen(): ReactElement {
  const { camera } = useServices();
  const { permission, requestPermission } = useCameraPermission();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  function restartCamera(): void {
    setHasCameraFailed(false);
    requestPermission();
  }

  if (permission === null) return <ScreenLayout title={TITLE} />;
  if (permission === 'undetermined') {
    return (
      <MessageScreen
        title={TITLE}
        headline="Scan with the camera"
        message={`${CAMERA_USAGE} Your phone will ask for access next.`}
        action={{ label: 'Continue', onPress: requestPermission }}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <MessageScreen
        title={TITLE}
        headline="Camera access is off"
        message={`${CAMERA_USAGE} Allow camera access in Settings to scan.`}
        action={{ label: 'Open Settings', onPress: () => void camera.openSettings() }}
      />
    );
  }
  if (permission === 'unavailable' || hasCameraFailed) {
    return (
      <MessageScreen
        title={TITLE}
        headline="The camera is unavailable"
        message="Another app may be using it. You can also read a code from a picture with Open File/Photo."
        action={{ label: 'Try again', onPress: restartCamera }}
      />
    );
  }
  return <LiveScanner title={TITLE} onError={() => setHasCameraFailed(true)} />;
}
