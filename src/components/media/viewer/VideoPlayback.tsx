import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useRef, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';

const POSITION_INTERVAL_SEC = 0.25;

/** Returns the function that stops the `timeUpdate` events, whose timer outlives the player in a browser. */
function startTimeUpdates(player: VideoPlayer): () => void {
  player.timeUpdateEventInterval = POSITION_INTERVAL_SEC;
  return () => {
    player.timeUpdateEventInterval = 0;
  };
}

interface VideoPlaybackProps {
  /** Changes from the local file to the stored one when an upload completes. Playback then resumes at its position. */
  uri: string;
  name: string;
  onError: () => void;
}

export function VideoPlayback({ uri, name, onError }: VideoPlaybackProps): ReactElement {
  const isFocused = useIsFocused();
  const player = useVideoPlayer(uri);
  const loadedUriRef = useRef<string | null>(null);
  const positionSecRef = useRef(0);
  const shouldPlayRef = useRef(true);

  // A layout effect is cleaned up before `useVideoPlayer` releases the player.
  useLayoutEffect(() => startTimeUpdates(player), [player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status !== 'readyToPlay' || loadedUriRef.current === uri) return;
    loadedUriRef.current = uri;
    if (positionSecRef.current > 0) player.seekBy(positionSecRef.current);
    // A browser refuses to play before the user has touched the page, as after a reload.
    const canAutoplay = Platform.OS !== 'web' || navigator.userActivation?.hasBeenActive !== false;
    if (shouldPlayRef.current && isFocused && canAutoplay) player.play();
  });

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (loadedUriRef.current === uri) positionSecRef.current = currentTime;
  });

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (loadedUriRef.current === uri) shouldPlayRef.current = isPlaying;
  });

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return (
    <VideoView key={uri} player={player} aria-label={name} contentFit="contain" playsInline style={styles.video} />
  );
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
