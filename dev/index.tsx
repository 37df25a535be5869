import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { useState } from 'react';

import { ScenarioPicker } from './ScenarioPicker';
import { type Services, ServicesContext } from '../src/platform/services';

const routes = require.context('../src/app');

function ScenarioApp() {
  const [services, setServices] = useState<Services>();
  if (!services) return <ScenarioPicker onSelect={setServices} />;
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  );
}

registerRootComponent(ScenarioApp);
