import { registerRootComponent } from 'expo';
import { type ReactElement, Suspense, use } from 'react';

import { App } from '@/app/App';

import { createDevAdapters } from './createDevAdapters';

const pendingAdapters = createDevAdapters();

function DevApp(): ReactElement {
  return <App adapters={use(pendingAdapters)} />;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
