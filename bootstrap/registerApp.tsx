import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { RuntimeContext } from '@/hooks/useRuntime';
import { createRuntime, type Runtime } from '@/lib/runtime/runtime';
import type { Services } from '@/services/services';

import { RouterRoot } from './RouterRoot';

/** Registers the root component and returns the runtime, which background tasks share with it. */
export function registerApp(services: Services): Runtime {
  const runtime = createRuntime(services);
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <RuntimeContext value={runtime}>
      <RouterRoot />
    </RuntimeContext>
  ));
  return runtime;
}
