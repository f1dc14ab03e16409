import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ColorName } from '../../config/theme';
import { AppText } from '../ui/AppText';

const LINE_HEIGHT_RATIO = 1.2;
const LETTER_SPACING_RATIO = -0.025;

interface WordmarkProps {
  /** The font size. */
  size?: number;
  color?: ColorName;
}

export function Wordmark({ size = 40, color = 'primary' }: WordmarkProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppText
      variant="title"
      color={color}
      allowFontScaling={false}
      style={{
        fontSize: size,
        lineHeight: size * LINE_HEIGHT_RATIO,
        letterSpacing: size * LETTER_SPACING_RATIO,
        textTransform: 'lowercase',
      }}
    >
      {t('appName')}
    </AppText>
  );
}
