import AsyncStorage from '@react-native-async-storage/async-storage';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, screen } from '@testing-library/react-native';
import { AppShell } from '../../App';
import { AppText, BottomSheet, Button, FormHeader, HeroBackdrop, PulsingDot, Screen } from '../../src/components/ui';
import { useTheme } from '../../src/context/ThemeContext';
import { useAppNavigation } from '../../src/hooks/useAppNavigation';
import { useDiscardGuard } from '../../src/hooks/useDiscardGuard';
import { useToast } from '../../src/hooks/useToast';
import { usePreferencesStore } from '../../src/stores/preferencesStore';
import { pressButton } from '../support/native/controls';

beforeEach(() => {
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
});

describe('appearance', () => {
  async function getRenderedSchemes(storedPreferences: string) {
    await AsyncStorage.setItem('preferences', storedPreferences);
    const schemes = new Set();
    function ThemedScreen() {
      schemes.add(useTheme().isDark ? 'dark' : 'light');
      return (
        <Screen backdrop={<HeroBackdrop seed="maya" />}>
          <PulsingDot />
          <AppText>Ready</AppText>
        </Screen>
      );
    }
    render(<ThemedScreen />, { wrapper: AppShell });
    await screen.findByText('Ready');
    return [...schemes];
  }

  test('a remembered light theme applies from the first render', async () => {
    expect(await getRenderedSchemes('{"state":{"appearance":"light"},"version":1}')).toEqual(['light']);
  });

  test('damaged preferences fall back to the dark theme', async () => {
    expect(await getRenderedSchemes('{"state":')).toEqual(['dark']);
  });
});

describe('a form with unsaved changes', () => {
  const Stack = createNativeStackNavigator();

  function ListScreen() {
    return <AppText>List</AppText>;
  }

  function FormScreen() {
    const navigation = useAppNavigation();
    const { allowLeave } = useDiscardGuard(true);
    function saveForm() {
      allowLeave();
      navigation.goBack();
    }
    return <FormHeader title="Form" onSave={saveForm} />;
  }

  function renderForm() {
    render(
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
      { wrapper: AppShell },
    );
  }

  test('stays open on Keep editing', async () => {
    renderForm();
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByText('Form')).toBeOnTheScreen();
  });

  test('closes on Discard', async () => {
    renderForm();
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByText('Form')).toBeNull();
  });

  test('closes without a question after a save', async () => {
    renderForm();
    await pressButton('Save');
    expect(screen.queryByText('Form')).toBeNull();
  });
});

test('a toast runs its action', async () => {
  const onUndo = jest.fn();
  function DeleteButton() {
    const showToast = useToast();
    return (
      <Button label="Delete" onPress={() => showToast('Deleted', { action: { label: 'Undo', onPress: onUndo } })} />
    );
  }
  render(<DeleteButton />, { wrapper: AppShell });
  await pressButton('Delete');
  await pressButton('Undo');
  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('Retry recovers from a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getText = jest.fn().mockImplementation(() => {
    throw new Error('Rendering failed');
  });
  function FailingScreen() {
    return <AppText>{getText()}</AppText>;
  }
  render(<FailingScreen />, { wrapper: AppShell });
  await screen.findByText('Something went wrong');
  consoleError.mockRestore();

  getText.mockReturnValue('Recovered');
  await pressButton('Retry');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

test('a sheet repeats the error toast that it covers', async () => {
  function FailingSheet() {
    const showToast = useToast();
    return (
      <BottomSheet visible title="Add action" onClose={jest.fn()}>
        <Button label="Save" onPress={() => showToast('Not saved', { tone: 'error' })} />
      </BottomSheet>
    );
  }
  render(<FailingSheet />, { wrapper: AppShell });
  await pressButton('Save');
  expect(screen.getAllByText('Not saved', { includeHiddenElements: true })).toHaveLength(2);
});
