import { CustomerListScreen } from './CustomerListScreen';

export function AccountsScreen({ navigation }) {
  return (
    <CustomerListScreen
      title="Accounts"
      onSelect={(customer) => navigation.navigate('CustomerDetail', { customerId: customer.id })}
      onCreate={() => navigation.navigate('NewCustomer')}
    />
  );
}
