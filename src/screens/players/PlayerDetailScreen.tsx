import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResumeCards } from '../../components/live/ResumeCards';
import { PlayerBackdrop } from '../../components/players/PlayerBackdrop';
import { PlayerLinks } from '../../components/players/PlayerLinks';
import { PlayerPortrait } from '../../components/players/PlayerPortrait';
import { PlayerProgress } from '../../components/progress/PlayerProgress';
import { RecordNotFound } from '../../components/sync/RecordNotFound';
import { RestoreGate } from '../../components/sync/RestoreGate';
import { AppText, BackHeader, IconButton, Screen } from '../../components/ui';
import { createStyles } from '../../hooks/createStyles';
import { useRecord } from '../../hooks/data/useRecords';
import { useRefresh } from '../../hooks/data/useSyncStatus';
import type { ScreenProps } from '../../types/navigation';
import { joinFacts } from '../../utils/format';
import { describePlayer } from '../../utils/playerText';

export function PlayerDetailScreen({ navigation, route }: ScreenProps<'PlayerDetail'>): ReactElement {
  const { t } = useTranslation(['players', 'common']);
  const styles = useStyles();
  const refresh = useRefresh();
  const { playerId } = route.params;
  const player = useRecord('player', playerId);
  if (!player) return <RecordNotFound entity="player" />;

  const headerActions = (
    <>
      <IconButton
        icon="share-outline"
        label={t('common:actions.share')}
        onPress={() => navigation.navigate('SharePlayer', { playerId })}
      />
      <IconButton
        icon="create-outline"
        label={t('detail.edit')}
        onPress={() => navigation.navigate('PlayerForm', { playerId })}
      />
    </>
  );

  return (
    <Screen
      header={<BackHeader title={player.firstName} right={headerActions} borderless />}
      backdrop={<PlayerBackdrop player={player} />}
      footer={<PlayerLinks playerId={playerId} />}
      onRefresh={refresh}
      contentStyle={styles.content}
    >
      <View style={styles.hero}>
        <PlayerPortrait player={player} shape="disc" />
        <AppText variant="caption" color="muted" align="center">
          {joinFacts([
            describePlayer(t, player),
            player.birthYear !== null && t('detail.born', { year: player.birthYear }),
          ])}
        </AppText>
      </View>
      <ResumeCards playerId={playerId} />
      <RestoreGate>
        <PlayerProgress key={playerId} player={player} />
      </RestoreGate>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingTop: 0, gap: spacing.smd },
  hero: { alignItems: 'center', gap: spacing.sm },
}));
