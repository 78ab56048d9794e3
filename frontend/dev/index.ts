import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../src/App';
import { fakeServices } from './fakeServices';

// Browser tests and the developer console read the fakes' records through this global.
Object.assign(globalThis, { fakeServices });

registerRootComponent(() => createElement(App, { services: fakeServices }));
