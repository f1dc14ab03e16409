import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { selectMediaItems } from '../../../domain/media/mediaQuery';
import { MissingItemScreen } from '../../components/media/MissingItemScreen';
import { MediaViewer } from '../../components/media/viewer/MediaViewer';
import { ThemeProvider } from '../../context/ThemeContext';
import { useMediaItems } from '../../hooks/data/useRecords';
import type { ScreenProps } from '../../types/navigation';

export function MediaViewerScreen({ navigation, route }: ScreenProps<'MediaViewer'>): ReactElement {
  const isFocused = useIsFocused();
  const items = selectMediaItems(useMediaItems(), route.params);
  const [current, setCurrent] = useState({ id: route.params.mediaId, index: -1 });

  // When the current item leaves the list, the one that takes its index is shown.
  const foundIndex = items.findIndex((item) => item.id === current.id);
  const index = foundIndex >= 0 ? foundIndex : Math.min(current.index, items.length - 1);
  const isEmptied = current.index >= 0 && items.length === 0;

  function showIndex(nextIndex: number): void {
    const id = items[nextIndex]?.id;
    if (id && (id !== current.id || nextIndex !== current.index)) setCurrent({ id, index: nextIndex });
  }
  showIndex(index);

  useEffect(() => {
    if (isEmptied && isFocused) navigation.goBack();
  }, [isEmptied, isFocused, navigation]);

  if (index < 0 && !isEmptied) return <MissingItemScreen />;

  return (
    <ThemeProvider scheme="dark">
      {isFocused && <StatusBar style="light" />}
      <MediaViewer items={items} index={index} onIndexChange={showIndex} onClose={() => navigation.goBack()} />
    </ThemeProvider>
  );
}
