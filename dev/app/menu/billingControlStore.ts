import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { type BillingControls, DEFAULT_BILLING_CONTROLS } from '../fakeBilling';

/** Persisted, so that the fake store remembers a subscription across reloads as a real one does. */
export const billingControlStore = createStore<BillingControls>()(
  persist(() => DEFAULT_BILLING_CONTROLS, {
    name: 'devBilling',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
