import type { Entitlement } from '@/services/api/generated';
import type { Offer, StoreClient, StorePurchase } from '@/types/billing';

const OFFERS: Offer[] = [
  { planId: 'premium_annual', formattedPrice: '$89.99', price: 89.99, currencyCode: 'USD' },
  {
    planId: 'premium_monthly',
    formattedPrice: '$14.99',
    price: 14.99,
    currencyCode: 'USD',
    trialPeriod: 'P1W',
  },
];

export const UNFINISHED_PURCHASE: StorePurchase = { id: '1', receipt: 'signed', isFinished: false };

export const FREE_ENTITLEMENT: Entitlement = {
  plan: 'free',
  expiresAt: null,
  trialEligible: true,
  subscription: null,
  availableStores: ['apple'],
  premiumLimits: { assistantMessages: 200, exports: 30, projects: 50 },
};

export const PREMIUM_ENTITLEMENT: Entitlement = {
  ...FREE_ENTITLEMENT,
  plan: 'premium',
  expiresAt: '2099-02-08T18:00:00Z',
  trialEligible: false,
  subscription: { store: 'apple', planId: 'premium_monthly', isTrial: false },
};

export function createStoreClientMock(): jest.Mocked<StoreClient> {
  return {
    store: 'apple',
    getOffers: jest.fn().mockResolvedValue(OFFERS),
    purchase: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn().mockResolvedValue([UNFINISHED_PURCHASE]),
    refreshPurchases: jest.fn().mockResolvedValue(undefined),
    finishPurchase: jest.fn().mockResolvedValue(undefined),
    openSubscriptionSettings: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  };
}
