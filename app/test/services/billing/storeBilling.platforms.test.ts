import type { Billing } from '../../../src/services/billing/Billing';
import { createStoreBilling } from '../../../src/services/billing/storeBilling';
import {
  createAppStoreProduct,
  createAppStorePurchase,
  createPlayProduct,
  createPlayPurchase,
  CURRENT_TIMESTAMP,
  emitPurchase,
  iapMock,
  mockPurchaseEvents,
  PRODUCT_ID,
  resetIapMock,
} from './expoIapMock';

jest.mock('expo-iap');
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'com.example.wakha' } } }));

function createBilling(platform: 'ios' | 'android'): Billing {
  resetIapMock(platform);
  jest.spyOn(Date, 'now').mockReturnValue(CURRENT_TIMESTAMP);
  return createStoreBilling(PRODUCT_ID);
}

afterEach(() => jest.restoreAllMocks());

describe('App Store', () => {
  const expiredPurchase = createAppStorePurchase({ id: 'expired', expirationDateIOS: CURRENT_TIMESTAMP - 1 });

  test('requests the subscription by its product ID', async () => {
    const billing = createBilling('ios');
    mockPurchaseEvents(createAppStorePurchase());

    await billing.purchase();

    expect(iapMock.requestPurchase.mock.lastCall).toMatchObject([
      { type: 'subs', request: { apple: { sku: PRODUCT_ID } } },
    ]);
  });

  test('finishes an unfinished transaction at launch, even an expired one', async () => {
    const billing = createBilling('ios');
    iapMock.getPendingTransactionsIOS.mockResolvedValue([expiredPurchase]);

    await billing.getEntitlement();

    expect(iapMock.finishTransaction).toHaveBeenCalledWith({
      purchase: expiredPurchase,
      isConsumable: false,
    });
  });

  test('completes a purchase that is returned without an event', async () => {
    const billing = createBilling('ios');
    iapMock.requestPurchase.mockResolvedValue(createAppStorePurchase());

    await expect(billing.purchase()).resolves.toMatchObject({ status: 'purchased' });
  });

  test('rejects a purchase that returns an expired transaction', async () => {
    const billing = createBilling('ios');
    iapMock.requestPurchase.mockResolvedValue(expiredPurchase);

    await expect(billing.purchase()).rejects.toThrow('not an active subscription');
  });

  test('skips an expired transaction that is replayed during a purchase', async () => {
    const billing = createBilling('ios');
    mockPurchaseEvents(expiredPurchase, createAppStorePurchase());

    await expect(billing.purchase()).resolves.toMatchObject({ status: 'purchased' });
  });

  test('does not notify listeners of an expired transaction', async () => {
    const billing = createBilling('ios');
    const entitlementListener = jest.fn();
    billing.addEntitlementListener(entitlementListener);
    await billing.getEntitlement();

    emitPurchase(expiredPurchase);

    expect(entitlementListener).not.toHaveBeenCalled();
  });

  test('keeps Pro until the billing grace period ends', async () => {
    const billing = createBilling('ios');
    const expiresAt = '2027-03-17T12:00:00.000Z';
    const renewalInfoIOS = { willAutoRenew: true, gracePeriodExpirationDate: Date.parse(expiresAt) };
    iapMock.getAvailablePurchases.mockResolvedValue([{ ...expiredPurchase, renewalInfoIOS }]);

    await expect(billing.getEntitlement()).resolves.toMatchObject({ isPro: true, expiresAt });
  });

  test('grants nothing for a refunded subscription', async () => {
    const billing = createBilling('ios');
    iapMock.getAvailablePurchases.mockResolvedValue([
      createAppStorePurchase({ revocationDateIOS: CURRENT_TIMESTAMP }),
    ]);

    await expect(billing.getEntitlement()).resolves.toMatchObject({ isPro: false });
  });

  test('rejects a plan without a period', async () => {
    const billing = createBilling('ios');
    iapMock.fetchProducts.mockResolvedValue([createAppStoreProduct({ subscriptionPeriodUnitIOS: 'empty' })]);

    await expect(billing.getPlan()).rejects.toThrow('no subscription period');
  });
});

describe('Google Play', () => {
  test('requests the base plan by its offer token', async () => {
    const billing = createBilling('android');
    mockPurchaseEvents(createPlayPurchase());

    await billing.purchase();

    const google = {
      skus: [PRODUCT_ID],
      subscriptionOffers: [{ sku: PRODUCT_ID, offerToken: 'base-token' }],
    };
    expect(iapMock.requestPurchase.mock.lastCall).toMatchObject([{ type: 'subs', request: { google } }]);
  });

  test('finishes an unacknowledged purchase at launch', async () => {
    const billing = createBilling('android');
    const purchase = createPlayPurchase();
    iapMock.getAvailablePurchases.mockResolvedValue([purchase]);

    await billing.getEntitlement();

    expect(iapMock.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
  });

  test.each([{ isAcknowledgedAndroid: true }, { purchaseState: 'pending' }] as const)(
    'does not finish a purchase with %j at launch',
    async (overrides) => {
      const billing = createBilling('android');
      iapMock.getAvailablePurchases.mockResolvedValue([createPlayPurchase(overrides)]);

      await billing.getEntitlement();

      expect(iapMock.finishTransaction).not.toHaveBeenCalled();
    },
  );

  test('sets expiresAt to seven days after the check, whatever the purchase date', async () => {
    const billing = createBilling('android');
    iapMock.getAvailablePurchases.mockResolvedValue([
      createPlayPurchase({ transactionDate: Date.parse('2026-01-01') }),
    ]);

    await expect(billing.getEntitlement()).resolves.toMatchObject({ expiresAt: '2027-03-08T12:00:00.000Z' });
  });

  test('grants nothing for a suspended subscription', async () => {
    const billing = createBilling('android');
    iapMock.getAvailablePurchases.mockResolvedValue([createPlayPurchase({ isSuspendedAndroid: true })]);

    await expect(billing.getEntitlement()).resolves.toMatchObject({ isPro: false });
  });

  test.each([
    ['P1W', { unit: 'week', count: 1 }],
    ['P3M', { unit: 'month', count: 3 }],
    ['P1Y', { unit: 'year', count: 1 }],
  ])('parses the billing period %s', async (billingPeriod, period) => {
    const billing = createBilling('android');
    iapMock.fetchProducts.mockResolvedValue([createPlayProduct(billingPeriod)]);

    await expect(billing.getPlan()).resolves.toMatchObject({ period });
  });

  test('rejects a product without a base plan', async () => {
    const billing = createBilling('android');
    iapMock.fetchProducts.mockResolvedValue([{ ...createPlayProduct(), subscriptionOffers: [] }]);

    await expect(billing.getPlan()).rejects.toThrow('no base plan');
  });

  test('opens the management page of this subscription', async () => {
    const billing = createBilling('android');

    await billing.openSubscriptionManagement();

    expect(iapMock.deepLinkToSubscriptions).toHaveBeenCalledWith({
      skuAndroid: PRODUCT_ID,
      packageNameAndroid: 'com.example.wakha',
    });
  });
});
