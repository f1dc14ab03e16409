import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MediaItem } from '../../../../domain/records';
import { createStyles } from '../../../hooks/createStyles';
import type { ImageSize } from '../../../services/media/imageGeometry';
import { HeaderBar, IconButton } from '../../ui';
import { ViewerActions } from './ViewerActions';
import { ViewerDetails } from './ViewerDetails';
import { ViewerPager } from './ViewerPager';

interface MediaViewerProps {
  items: readonly MediaItem[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function MediaViewer({ items, index, onIndexChange, onClose }: MediaViewerProps): ReactElement {
  const { t } = useTranslation(['media', 'common']);
  const { top, bottom } = useSafeAreaInsets();
  const styles = useStyles();
  const [frame, setFrame] = useState<ImageSize | null>(null);
  const item = items[index];

  function measureFrame({ width, height }: ImageSize): void {
    // A covered screen is measured as empty in a browser.
    if (width > 0) setFrame({ width, height });
  }

  return (
    <View role="main" onAccessibilityEscape={onClose} style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <HeaderBar
        borderless
        title={item && t('viewer.position', { position: index + 1, total: items.length })}
        left={<IconButton icon="close" label={t('common:actions.close')} onPress={onClose} />}
      />
      <View testID="viewer-frame" style={styles.frame} onLayout={(event) => measureFrame(event.nativeEvent.layout)}>
        {item && frame && (
          <ViewerPager key={frame.width} items={items} index={index} frame={frame} onIndexChange={onIndexChange} />
        )}
      </View>
      {item && (
        <>
          <ViewerDetails key={item.id} item={item} />
          <ViewerActions
            item={item}
            onPrevious={index > 0 ? () => onIndexChange(index - 1) : undefined}
            onNext={index < items.length - 1 ? () => onIndexChange(index + 1) : undefined}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.media },
  frame: { flex: 1 },
}));
