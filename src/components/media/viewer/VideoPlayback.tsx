import { useIsFocused } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

interface VideoPlaybackProps {
  uri: string;
  name: string;
  onError: () => void;
}

export function VideoPlayback({ uri, name, onError }: VideoPlaybackProps): ReactElement {
  const isFocused = useIsFocused();
  const player = useVideoPlayer(uri);
  const hasLoadedRef = useRef(false);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
    if (status !== 'readyToPlay' || hasLoadedRef.current) return;
    hasLoadedRef.current = true;
    // A browser refuses to play before the user has touched the page, as after a reload.
    if (isFocused && navigator.userActivation?.hasBeenActive !== false) player.play();
  });

  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return <VideoView player={player} aria-label={name} contentFit="contain" playsInline style={styles.video} />;
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
