import { CUSTOMERS } from './resources';

test.each([
  ['letter case', 'Coastal Cargo', 'COASTAL'],
  ['accents', 'Café Couriers', 'cafe'],
  ['a curly apostrophe in the name', 'Baker’s Vans', "baker's"],
  ['a curly apostrophe in the search', "Baker's Vans", 'baker’s'],
])('a customer search on the phone ignores %s', (_difference, name, search) => {
  const customer = { name, email: 'fleet@customer.example', mobile: '+919000000100' };

  expect(CUSTOMERS.matches(customer, { search })).toBe(true);
});
