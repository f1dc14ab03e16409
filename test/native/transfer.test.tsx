import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { buildFinishedGame, buildPlayer } from '../../dev/client/changeBuilders';
import { pressButton } from '../support/native/controls';
import { renderApp } from '../support/native/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.mocked(shareAsync).mockReset());

async function renderWithImportedGame(path: string) {
  const player = buildPlayer({ firstName: 'Zoë' });
  await renderApp({ path, changes: [player, buildFinishedGame(player.payload.id, { importId: 'first-import' })] });
}

async function chooseSheet(text: string) {
  const file = new File(Paths.cache, 'season.csv');
  file.write(text);
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: file.name, lastModified: 0 }] });
  await pressButton('Choose file');
}

test('a picked sheet is previewed and imported', async () => {
  await renderWithImportedGame('import-games');

  await chooseSheet('\uFEFFDate;Opponent;Goals\n2025-09-06;Blau-Weiß;2');
  await pressButton('Preview games');
  await screen.findByLabelText(/^Blau-Weiß · 20 Points/);
  await pressButton('Import 1 game for Zoë');

  expect(await screen.findByText('1 game imported')).toBeOnTheScreen();
});

test('Back from the preview returns to the columns', async () => {
  await renderWithImportedGame('import-games');
  await chooseSheet('Date,Opponent\n2025-09-06,Elm');
  await pressButton('Preview games');
  await screen.findByRole('heading', { name: 'Preview' });

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Opponent: Opponent' })).toBeOnTheScreen();
});

test('an earlier import can be undone', async () => {
  await renderWithImportedGame('import-games');

  await pressButton(/^Undo import: Zoë/);
  await pressButton('Delete 1 game');

  expect(await screen.findByText('1 game deleted')).toBeOnTheScreen();
});

test('the share sheet receives the games file', async () => {
  await renderWithImportedGame('export');

  await pressButton('Export games');

  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const bytes = await new File(jest.mocked(shareAsync).mock.calls[0]![0]).bytes();
  expect(new TextDecoder().decode(bytes)).toMatch(/\r\nZoë,[\d-]+,Oakfield,/);
});

test('a cancelled full copy is deleted and not shared', async () => {
  await renderWithImportedGame('export');
  const directory = new Directory(Paths.cache, 'shared');
  const { open } = File.prototype;
  jest.spyOn(File.prototype, 'open').mockImplementationOnce(function (this: File, mode) {
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    return open.call(this, mode);
  });

  // Not `pressButton`: the press on Cancel would overlap its `act` scope.
  fireEvent.press(await screen.findByRole('button', { name: 'Export full copy' }));

  await waitFor(() => expect(screen.getByRole('button', { name: 'Export full copy' })).toBeEnabled());
  expect(directory.list()).toEqual([]);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a failed export says so', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('No space left on device'));
  await renderWithImportedGame('export');

  await pressButton('Export full copy');

  expect(await screen.findByText('The file couldn’t be made')).toBeOnTheScreen();
});
