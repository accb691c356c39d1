import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `onPick` with the customer that New Customer returns to this screen.
 *
 * @returns {() => void} Opens New Customer.
 */
export function usePickedCustomer(onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  const { pickedCustomer } = route.params;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (pickedCustomer) {
      navigation.setParams({ pickedCustomer: undefined });
      handlePick(pickedCustomer);
    }
  }, [pickedCustomer, navigation]);

  return () => navigation.navigate('NewCustomer', { returnTo: route.name });
}
