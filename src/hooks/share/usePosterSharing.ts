import { useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { sharePoster } from '../../services/poster/sharePoster';
import { hasSucceeded } from '../../utils/hasSucceeded';
import { useToast } from '../useToast';

interface PosterSharing {
  /** The view to capture. */
  posterRef: RefObject<View | null>;
  isSharing: boolean;
  shareImage: (baseName: string) => Promise<void>;
}

export function usePosterSharing(): PosterSharing {
  const { t } = useTranslation('share');
  const showToast = useToast();
  const posterRef = useRef<View>(null);
  const [isSharing, setIsSharing] = useState(false);

  async function shareImage(baseName: string): Promise<void> {
    if (posterRef.current === null) return;
    setIsSharing(true);
    const isShared = await hasSucceeded(sharePoster(posterRef.current, baseName));
    setIsSharing(false);
    if (!isShared) showToast(t('imageFailed'), { tone: 'error' });
  }

  return { posterRef, isSharing, shareImage };
}
