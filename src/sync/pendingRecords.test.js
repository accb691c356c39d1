import {
  buildCustomerCreate,
  buildDocumentCreate,
  buildVehicleUpdate,
} from '../../test/support/actions';
import { applyCustomerActions, applyDocumentActions, applyVehicleActions } from './pendingRecords';

test('a pending customer is listed as waiting', () => {
  expect(applyCustomerActions([], [buildCustomerCreate('dairy')])).toMatchObject([
    { id: 'dairy', syncState: 'waiting' },
  ]);
});

test('a customer whose response was lost is listed once', () => {
  expect(applyCustomerActions([{ id: 'dairy' }], [buildCustomerCreate('dairy')])).toHaveLength(1);
});

test("a pending edit shows over the server's values", () => {
  const stored = { id: 'tanker', year: 2019, customerName: 'Hilltop Dairy' };

  expect(applyVehicleActions([stored], [buildVehicleUpdate('tanker', { year: 2020 })])).toEqual([
    { ...stored, year: 2020, syncState: 'waiting' },
  ]);
});

test('a pending replacement hides the document that it replaces', () => {
  const replacement = buildDocumentCreate('new', 'tanker');
  replacement.payload.replacesDocumentId = 'old';

  expect(applyDocumentActions([{ id: 'old' }], [replacement], 'tanker')).toMatchObject([
    { id: 'new' },
  ]);
});

test("another vehicle's pending document is not listed", () => {
  expect(applyDocumentActions([], [buildDocumentCreate('permit', 'bus')], 'tanker')).toEqual([]);
});
