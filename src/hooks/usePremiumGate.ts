import { useNavigation } from '@react-navigation/native';

import { canAddProduct } from '@/lib/premium';
import type { PremiumFeature } from '@/types/premium';

import { useStores } from './useStores';

/** Each function opens the Paywall if needed and resolves with whether the caller may continue. */
interface PremiumGate {
  requirePremium: (feature: PremiumFeature) => Promise<boolean>;
  requireProductCapacity: () => Promise<boolean>;
}

export function usePremiumGate(): PremiumGate {
  const navigation = useNavigation();
  const { premium, products } = useStores();

  function waitForFocus(): Promise<void> {
    return new Promise((resolve) => {
      const removeListener = navigation.addListener('focus', () => {
        removeListener();
        resolve();
      });
    });
  }

  async function requirePremium(feature: PremiumFeature): Promise<boolean> {
    if (premium.getState().isPremium) return true;
    // The second tap of a double tap finds the Paywall open already.
    if (!navigation.isFocused()) return false;
    navigation.navigate('Paywall', { feature });
    await waitForFocus();
    return premium.getState().isPremium;
  }

  async function requireProductCapacity(): Promise<boolean> {
    const productCount = products.getState().records.length;
    return canAddProduct(productCount, premium.getState().isPremium) || requirePremium('products');
  }

  return { requirePremium, requireProductCapacity };
}
