import { fr as frFR } from 'date-fns/locale/fr';
import type { AppLocale } from '../../types';
import about from './about.json';
import account from './account.json';
import auth from './auth.json';
import common from './common.json';
import games from './games.json';
import journal from './journal.json';
import live from './live.json';
import media from './media.json';
import players from './players.json';
import progress from './progress.json';
import share from './share.json';
import sync from './sync.json';
import transfer from './transfer.json';

export const fr = {
  localeTag: 'fr-FR',
  dateLocale: frFR,
  datePatterns: {
    dayMonth: 'd MMM',
    short: 'EEE d MMM',
    medium: 'd MMM yyyy',
    long: 'do MMMM yyyy',
    monthLabel: 'LLLL yyyy',
  },
  resources: { about, account, auth, common, games, journal, live, media, players, progress, share, sync, transfer },
} satisfies AppLocale;
