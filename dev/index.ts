import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { createId } from '../src/utils/createId';
import { createLocalBilling } from './billing/localBilling';
import { createEmulatorServices } from './emulatorServices';
import { getLocalLegalLinks } from './localLegalLinks';
import { localMediaStore } from './media/localMediaStore';
import { DevPanel } from './panel/DevPanel';
import { DevPanelTrigger } from './panel/DevPanelTrigger';

const billing = createLocalBilling({ storage: AsyncStorage, createId });
const services = {
  ...createEmulatorServices(),
  billing,
  mediaStore: localMediaStore,
  legalLinks: getLocalLegalLinks(),
};
const overlay = createElement(DevPanel, { billing });

registerRootComponent(() => createElement(DevPanelTrigger, null, createElement(App, { services, overlay })));
