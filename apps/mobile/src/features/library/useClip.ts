import { useQuery } from '@tanstack/react-query';
import { SECOND } from '@tokkun/rules';
import type { VideoPlayerStatus } from 'expo-video';
import { useEffect, useId, useState } from 'react';

import { useBackend, useOnline } from '../data';

const PATIENCE = 6 * SECOND;

export type ClipState = 'loading' | 'playing' | 'offline' | 'slow' | 'failed';

interface Clip {
  url: string | undefined;
  state: ClipState;
  onStatus(status: VideoPlayerStatus): void;
}

/** One try at streaming a clip. A slow one is still waited for, and so is the network. */
export function useClip(videoId: string): Clip {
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
    const timer = setTimeout(() => setSlow(true), PATIENCE);
    return () => {
      clearTimeout(timer);
      setSlow(false);
    };
  }, [waiting]);

  function state(): ClipState {
    if (status === 'readyToPlay') return 'playing';
    if (!online) return 'offline';
    if (link.isError || status === 'error') return 'failed';
    return slow ? 'slow' : 'loading';
  }
  return { url: link.data?.url, state: state(), onStatus };
}
