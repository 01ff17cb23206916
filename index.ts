import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { App } from '@/app/App';

const adapters = createDeviceAdapters();

registerRootComponent(() => createElement(App, { adapters }));
