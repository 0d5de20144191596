import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { parseConfiguration } from './src/services/configuration';
import { useDeviceServices } from './src/services/useDeviceServices';
import { useDeviceShare } from './src/services/useDeviceShare';

// Expo inlines only variables that are read by their full name.
const { urls, productId } = parseConfiguration({
  EXPO_PUBLIC_BACKEND_URL: process.env.EXPO_PUBLIC_BACKEND_URL,
  EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
  EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID: process.env.EXPO_PUBLIC_SUBSCRIPTION_PRODUCT_ID,
});
const billing = createStoreBilling(productId);

function ProductionApp() {
  const deviceServices = useDeviceServices();
  const incomingShare = useDeviceShare();
  return <App services={{ ...deviceServices, urls, billing }} incomingShare={incomingShare} />;
}

registerRootComponent(ProductionApp);
