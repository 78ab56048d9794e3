import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { nativeServices } from './src/services/native';

registerRootComponent(() => createElement(App, { services: nativeServices }));
