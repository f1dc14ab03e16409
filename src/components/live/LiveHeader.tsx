import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFixtureTitle, type FixtureOutline } from '../../hooks/useLiveFixture';
import { HeaderBar, IconButton } from '../ui';

interface LiveHeaderProps {
  fixture: FixtureOutline;
}

export function LiveHeader({ fixture }: LiveHeaderProps): ReactElement {
  const { t } = useTranslation(['live', 'common']);
  const navigation = useAppNavigation();
  const title = useFixtureTitle(fixture.lineup, fixture.opponent);
  return (
    <HeaderBar
      borderless
      title={title}
      left={
        <IconButton
          icon="chevron-down"
          label={t('common:actions.back')}
          accessibilityHint={t('log.leaveHint')}
          onPress={() => navigation.goBack()}
        />
      }
    />
  );
}
