import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '../App';
import { createEmulatorServices } from './emulatorServices';

const services = createEmulatorServices();

registerRootComponent(() => createElement(App, { services }));
