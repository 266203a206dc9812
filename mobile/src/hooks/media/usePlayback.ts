import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { isLocalFile, type MediaItem } from '../../api/upload';
import { useRuntime } from '../useRuntime';

const PLAYBACK_EVENT = 'linden.playbackStarted';

interface Playback {
  /** Set from `start` until playback stops. A native player exists only for that time. */
  uri: string | undefined;
  start(): Promise<void>;
  stop(): void;
}

export function stopOtherPlayers(ownPlayerId?: string): void {
  DeviceEventEmitter.emit(PLAYBACK_EVENT, ownPlayerId);
}

/** Plays `media`, stopping any other player, and stops when the screen loses focus. */
export function usePlayback(media: MediaItem): Playback {
  const { api, services } = useRuntime();
  const navigation = use(NavigationContext);
  const playerId = useId();
  const [source, setSource] = useState<{ mediaId: string; uri: string }>();

  useEffect(() => navigation?.addListener('blur', () => setSource(undefined)), [navigation]);
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(PLAYBACK_EVENT, (startedId) => {
      if (startedId !== playerId) setSource(undefined);
    });
    return () => subscription.remove();
  }, [playerId]);

  async function resolveUri(): Promise<string> {
    if (isLocalFile(media)) return services.files.getUri(media.id);
    // The signature of a cached URL may have expired.
    return (await api.call('getMedia', { path: { mediaId: media.id } }).catch(() => media)).url;
  }

  return {
    uri: source?.mediaId === media.id ? source.uri : undefined,
    async start() {
      const uri = await resolveUri();
      stopOtherPlayers(playerId);
      setSource({ mediaId: media.id, uri });
    },
    stop: () => setSource(undefined),
  };
}
