import { useEvent } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayerStatus } from 'expo-video';
import { useEffect, type ReactNode } from 'react';
import { AppState, View } from 'react-native';

import { fillStage } from './DemoStage';

interface LoopingClipProps {
  url: string;
  /** The still shows through until then. */
  ready: boolean;
  paused: boolean;
  onStatus(status: VideoPlayerStatus): void;
}

export function LoopingClip({ url, ready, paused, onStatus }: LoopingClipProps): ReactNode {
  const player = useVideoPlayer(url, (created) => {
    created.loop = true;
    created.muted = true;
    created.audioMixingMode = 'mixWithOthers';
    // An endless loop would otherwise never let the phone sleep.
    created.keepScreenOnWhilePlaying = false;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => {
    // A player reports loading again at the turn of a loop, which must not bring the still back.
    if (status === 'readyToPlay' || status === 'error') onStatus(status);
  }, [status, onStatus]);

  useEffect(() => {
    if (!ready) return;
    if (paused) return player.pause();
    player.play();
    // The system pauses a player in the background, and does not start it again.
    const foreground = AppState.addEventListener('change', (state) => {
      if (state === 'active') player.play();
    });
    return () => foreground.remove();
  }, [player, ready, paused]);

  return (
    <View aria-hidden collapsable={false} style={[fillStage, { opacity: ready ? 1 : 0 }]}>
      <VideoView
        player={player}
        nativeControls={false}
        contentFit="contain"
        playsInline
        allowsVideoFrameAnalysis={false}
        // Android's default surface ignores rounded corners and opacity.
        surfaceType="textureView"
        style={fillStage}
      />
    </View>
  );
}
