import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Game } from '../../../domain/records';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button, Notice, Row } from '../ui';

interface GameStatusNoticeProps {
  game: Game;
}

/** Renders nothing once a person has finished `game`. */
export function GameStatusNotice({ game }: GameStatusNoticeProps): ReactElement | null {
  const { t } = useTranslation('games');
  const navigation = useAppNavigation();

  function openLiveLog(): void {
    navigation.navigate('LiveLog', { gameId: game.id });
  }

  if (game.status === 'live') {
    return (
      <Notice
        icon="radio-outline"
        iconColor="primary"
        title={t('liveNotice.title')}
        message={t('liveNotice.message')}
        action={{ label: t('liveNotice.resume'), onPress: openLiveLog }}
      />
    );
  }
  if (!game.autoFinished) return null;

  return (
    <Notice tone="warning" title={t('autoFinished.title')} message={t('autoFinished.message')}>
      <Row wrap>
        <Button
          label={t('autoFinished.check')}
          onPress={() => navigation.navigate('EditGame', { gameId: game.id })}
          style={styles.button}
        />
        <Button variant="secondary" label={t('autoFinished.carryOn')} onPress={openLiveLog} style={styles.button} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
