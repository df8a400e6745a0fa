import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

function PhoneApp(): ReactNode {
  return <App createServices={createDeviceServices} />;
}

void preventAutoHideAsync();
registerRootComponent(PhoneApp);
