import '@expo/metro-runtime';
import './browser/preview.css';

import { App } from '@wakha/app/src/App';
import type { Services } from '@wakha/app/src/services/Services';
import { useDeviceServices } from '@wakha/app/src/services/useDeviceServices';
import { useDeviceShare } from '@wakha/app/src/services/useDeviceShare';
import { registerRootComponent } from 'expo';
import { useState } from 'react';
import { Platform } from 'react-native';

import { BACKEND_URL } from './backendControls';
import { addBrowserStandIns } from './browser/browserStandIns';
import { createFakeBilling } from './fakeBilling';
import { DevMenu } from './menu/DevMenu';
import { billingControlStore } from './menu/billingControlStore';

const urls = {
  backend: BACKEND_URL,
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};
const billing = createFakeBilling(billingControlStore);

function DevApp() {
  const phoneServices: Services = { ...useDeviceServices(), urls, billing };
  const services = Platform.OS === 'web' ? addBrowserStandIns(phoneServices) : phoneServices;

  const deviceShare = useDeviceShare();
  const [fileUris, setFileUris] = useState<string[]>();
  const incomingShare = fileUris ? { fileUris, clearShare: () => setFileUris(undefined) } : deviceShare;

  return (
    <>
      <App services={services} incomingShare={incomingShare} />
      <DevMenu services={services} onShareFile={(uri) => setFileUris([uri])} />
    </>
  );
}

registerRootComponent(DevApp);
