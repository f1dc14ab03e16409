import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Player } from '../../../domain/records';
import { useToast } from '../../hooks/useToast';
import { Button, SelectSheet } from '../ui';

interface MoveToPlayerButtonProps {
  label: string;
  players: readonly Player[];
  /** Returns whether the move was made. */
  onMove: (playerId: string) => boolean;
}

export function MoveToPlayerButton({ label, players, onMove }: MoveToPlayerButtonProps): ReactElement {
  const { t } = useTranslation('sync');
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);

  function moveToPlayer(playerId: string | null): void {
    const player = players.find((candidate) => candidate.id === playerId);
    if (player && onMove(player.id)) showToast(t('attention.moved', { name: player.firstName }), { tone: 'success' });
  }

  return (
    <>
      <Button variant="secondary" label={label} onPress={() => setIsOpen(true)} />
      <SelectSheet
        visible={isOpen}
        title={t('attention.moveTitle')}
        options={players.map((player) => ({
          value: player.id,
          label: player.firstName,
          description: player.teamName ?? undefined,
        }))}
        value={null}
        onChange={moveToPlayer}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
