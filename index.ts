import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App, AppShell } from './App';
import { readSettings } from './src/config/settings';
import { MissingSettingsScreen } from './src/screens/auth/MissingSettingsScreen';
import { createAppServices } from './src/services/appServices';

const { settings, missingNames } = readSettings();

if (missingNames.length > 0) {
  registerRootComponent(() =>
    createElement(AppShell, null, createElement(MissingSettingsScreen, { names: missingNames })),
  );
} else {
  const services = createAppServices(settings);
  registerRootComponent(() => createElement(App, { services }));
}
