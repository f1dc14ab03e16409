import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { createStyles } from '../../hooks/createStyles';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Row } from '../ui';

const LINKS = [
  { routeName: 'PlayerGames', labelKey: 'common:tabs.games', variant: 'secondary' },
  { routeName: 'PlayerJournal', labelKey: 'common:tabs.journal', variant: 'secondary' },
  { routeName: 'PlayerMedia', labelKey: 'common:tabs.media', variant: 'secondary' },
  { routeName: 'NewGame', labelKey: 'newGame', variant: 'primary' },
] as const;

interface PlayerLinksProps {
  playerId: string;
}

export function PlayerLinks({ playerId }: PlayerLinksProps): ReactElement {
  const { t } = useTranslation(['players', 'common']);
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <Row wrap>
      {LINKS.map(({ routeName, labelKey, variant }) => (
        <Button
          key={routeName}
          variant={variant}
          label={t(labelKey)}
          onPress={() => navigation.navigate(routeName, { playerId })}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));
