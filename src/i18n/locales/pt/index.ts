import { ptBR } from 'date-fns/locale/pt-BR';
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

/** date-fns abbreviates Portuguese weekdays to whole words, such as "domingo", which overflow a day cell. */
const WEEKDAY_NAMES = ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'] as const;

export const pt = {
  localeTag: 'pt-BR',
  dateLocale: { ...ptBR, localize: { ...ptBR.localize, day: (dayIndex) => WEEKDAY_NAMES[dayIndex] } },
  datePatterns: {
    dayMonth: 'd MMM',
    short: 'EEE, d MMM',
    medium: 'd MMM yyyy',
    long: "d 'de' MMMM 'de' yyyy",
    monthLabel: "LLLL 'de' yyyy",
  },
  resources: { about, account, auth, common, games, journal, live, media, players, progress, share, sync, transfer },
} satisfies AppLocale;
