import { useState } from 'react';
import type { Player } from '../../../domain/records';
import { DEFAULT_DISCLOSURE, type Disclosure } from '../../../domain/share/disclosure';
import type { ReportSource } from '../../../domain/share/reports';
import { useFinishedGames, useSettings } from '../data/useRecords';

interface ReportSourceState {
  source: ReportSource;
  setDisclosure: (disclosure: Disclosure) => void;
}

/** The disclosure is never stored: what suited one recipient is not a default for the next. */
export function useReportSource(player: Player): ReportSourceState {
  const playerGames = useFinishedGames(player.id);
  const { seasonStartMonth } = useSettings();
  const [disclosure, setDisclosure] = useState(DEFAULT_DISCLOSURE);
  return { source: { player, playerGames, seasonStartMonth, disclosure }, setDisclosure };
}
