import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { buildScorecard, type Scorecard } from '../../domain/games/scorecard';
import { signInByEmail } from '../client/signIn';
import { RunnerError } from '../runner/RunnerError';
import { getDevPorts, getLocalUrl } from '../runner/settings';
import { runCommand } from '../runner/Supervisor';
import { replaySeason } from './replaySeason';
import { readSeasonFile } from './seasonFile';

function formatScorecard({
  gameCount,
  points,
  averagePoints,
  categories,
  minutesPlayed,
  minutePoints,
}: Scorecard): string {
  const formatRow = (name: string, count: number, rowPoints: number): string =>
    `  ${name.padEnd(16)}${String(count).padStart(6)}${String(rowPoints).padStart(8)} Points`;
  return [
    `${gameCount} games, ${points} Points, average ${averagePoints?.toFixed(1) ?? 'none'}`,
    ...Object.entries(categories).map(([name, total]) => formatRow(name, total.actionCount, total.points)),
    formatRow('minutes played', minutesPlayed, minutePoints),
  ].join('\n');
}

void runCommand(async () => {
  const [filePath] = process.argv.slice(2);
  if (!filePath) throw new RunnerError('Usage: npm run replay -- FILE');
  const season = await readSeasonFile(path.resolve(process.env.INIT_CWD ?? '', filePath));

  const ports = getDevPorts();
  await fetch(getLocalUrl(ports.auth)).catch(() => {
    throw new RunnerError('The emulators are not running: start `npm run dev` first.');
  });
  const client = await signInByEmail(ports, `replay-${randomUUID().slice(0, 8)}@example.com`);
  const games = await replaySeason(client, season);
  console.log(`Account: ${client.email}\n${season.player.firstName}: ${formatScorecard(buildScorecard(games))}`);
});
