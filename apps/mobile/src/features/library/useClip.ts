import { onlineManager, useQuery } from '@tanstack/react-query';
import { SECOND } from '@tokkun/rules';
import type { VideoPlayerStatus } from 'expo-video';
import { useEffect, useId, useState } from 'react';

import { useBackend, useOnline } from '../data';

const SLOW_LOAD_TIMEOUT_MS = 6 * SECOND;

export type ClipState = 'loading' | 'playing' | 'offline' | 'slow' | 'failed';

interface Clip {
  url: string | undefined;
  state: ClipState;
  onStatus(status: VideoPlayerStatus): void;
}

/**
 * One try at streaming a clip. A slow one is still waited for. A failed player never reloads, so
 * `onRetry` is called when the connection returns and the clip is not playing.
 */
export function useClip(videoId: string, onRetry: () => void): Clip {
  const { api, auth } = useBackend();
  const online = useOnline();
  const [status, onStatus] = useState<VideoPlayerStatus>('loading');
  const [slow, setSlow] = useState(false);
  const link = useQuery({
    // Links expire, so each try asks for its own.
    queryKey: ['videoLink', videoId, useId()],
    queryFn: () => auth.withToken((token) => api.videoLink(token, videoId)),
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  const waiting = online && status !== 'readyToPlay';
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => setSlow(true), SLOW_LOAD_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);

  useEffect(() => {
    if (status === 'readyToPlay') return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) onRetry();
    });
  }, [status, onRetry]);

  function getState(): ClipState {
    if (status === 'readyToPlay') return 'playing';
    if (!online) return 'offline';
    if (link.isError || status === 'error') return 'failed';
    return slow ? 'slow' : 'loading';
  }
  return { url: link.data?.url, state: getState(), onStatus };
}
