import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LiveFixture } from '../../../domain/live/liveFixture';
import { useFixtureTitle } from '../../hooks/live/useLiveFixture';
import { Button, Notice, Row } from '../ui';

interface LiveConflictNoticeProps {
  fixture: LiveFixture;
  onResume: () => void;
  onFinish: () => void;
}

export function LiveConflictNotice({ fixture, onResume, onFinish }: LiveConflictNoticeProps): ReactElement {
  const { t } = useTranslation('live');
  const title = useFixtureTitle(fixture.participants, fixture.record.opponent);
  return (
    <Notice tone="warning" title={t('newGame.conflict.title', { title })} message={t('newGame.conflict.message')}>
      <Row align="stretch">
        <Button label={t('resume.action')} onPress={onResume} style={styles.button} />
        <Button variant="secondary" label={t('newGame.conflict.finish')} onPress={onFinish} style={styles.button} />
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
