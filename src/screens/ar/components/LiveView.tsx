import { type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useIsPastFirstFrame } from '../../../shared/useIsPastFirstFrame';
import { useOverlay } from '../useOverlay';
import { CameraFeed } from './CameraFeed';
import { LiveControls } from './LiveControls';
import type { ModeProps } from './modeProps';
import { OverlayPhoto } from './OverlayPhoto';

export function LiveView(props: ModeProps): ReactNode {
  const { photos, camera } = props;
  const control = useOverlay(photos.overlay, useWindowDimensions());
  // The photograph gets the first frame to itself.
  const withControls = useIsPastFirstFrame();

  return (
    <View className="flex-1">
      {camera.running && <CameraFeed onFailure={camera.reportFailure} />}
      <OverlayPhoto photos={photos} control={control} />
      {withControls && <LiveControls {...props} control={control} />}
    </View>
  );
}
