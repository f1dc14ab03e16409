import type { ReactElement } from 'react';
import { BackHeader } from '../components/ui';
import { ScreenErrorBoundary } from '../components/sync/ScreenErrorBoundary';
import { FEATURE_ROUTES } from './routes';
import { ScreenFocus } from './ScreenFocus';

interface ScreenLayoutArguments {
  route: { name: string };
  children: ReactElement;
}

/** Confines a rendering error to its screen, so that the tabs and Back keep working. */
export function renderScreenLayout({ route, children }: ScreenLayoutArguments): ReactElement {
  const canGoBack = FEATURE_ROUTES.some(([name]) => name === route.name);
  return (
    <ScreenFocus>
      <ScreenErrorBoundary fallbackHeader={canGoBack && <BackHeader borderless />}>{children}</ScreenErrorBoundary>
    </ScreenFocus>
  );
}
