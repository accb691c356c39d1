import { createDraftsStore } from './drafts';

test.each([
  ['duplicate', 'existing'],
  ['unrelated', 'unrelated'],
])('using an existing customer maps draft customer "%s" to "%s"', (customerId, expectedId) => {
  const store = createDraftsStore();
  store.getState().saveVehicleDraft({ customer: { id: customerId } });

  store.getState().repointDraftCustomer('duplicate', 'existing');

  expect(store.getState().vehicleDraft.customer.id).toBe(expectedId);
});
