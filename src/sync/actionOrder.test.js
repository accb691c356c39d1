import {
  buildCustomerCreate,
  buildCustomerUpdate,
  buildDocumentCreate,
  buildVehicleCreate,
  buildVehicleUpdate,
} from '../../test/support/actions';
import {
  appendAction,
  getBlockedActions,
  getDependents,
  isSendable,
  repointActions,
  setAttemptState,
} from './actionOrder';

const REFUSAL = { code: 'customer_inactive', isRefusal: true };

const customer = { id: '1', ...buildCustomerCreate('dairy') };
const vehicle = { id: '2', ...buildVehicleCreate('tanker', 'dairy') };
const permit = { id: '3', ...buildDocumentCreate('permit', 'tanker') };
const vehicleEdit = { id: '4', ...buildVehicleUpdate('tanker', { year: 2020 }) };

test('a failure blocks its indirect dependents', () => {
  expect(getBlockedActions([{ ...customer, failure: REFUSAL }, vehicle, permit])).toEqual([
    vehicle,
    permit,
  ]);
});

test("a failed edit of a vehicle does not block the vehicle's documents", () => {
  expect(isSendable([{ ...vehicleEdit, failure: REFUSAL }, permit], permit)).toBe(true);
});

test('a replacement waits for an edit of the document that it deletes', () => {
  const edit = { type: 'updateDocument', recordId: 'old', payload: {} };
  const replacement = { ...permit, payload: { replacesDocumentId: 'old' } };

  expect(isSendable([edit, replacement], replacement)).toBe(false);
});

test.each([
  ['wiring', false],
  ['device', true],
])('behind a pending wiring photo, isSendable of a %s photo is %s', (kind, expected) => {
  const first = {
    type: 'createInstallPhoto',
    recordId: 'first',
    payload: { mappingId: 'mapping', kind: 'wiring' },
  };
  const second = { ...first, recordId: 'second', payload: { mappingId: 'mapping', kind } };

  expect(isSendable([first, second], second)).toBe(expected);
});

test('an edit has no dependents to discard', () => {
  expect(getDependents([vehicleEdit, permit], vehicleEdit)).toEqual([]);
});

test('using the existing vehicle moves the documents to it', () => {
  expect(repointActions([vehicle, permit], vehicle, 'existing')).toMatchObject([
    { payload: { vehicleId: 'existing' } },
  ]);
});

test("using the existing vehicle does not apply the duplicate's edits to it", () => {
  expect(repointActions([vehicle, vehicleEdit], vehicle, 'existing')).toEqual([]);
});

test('an edit corrects a refused create', () => {
  const actions = appendAction(
    [{ ...customer, failure: REFUSAL }],
    buildCustomerUpdate('dairy', { email: 'new@fleet.example' }),
  );

  expect(actions).toMatchObject([
    {
      type: 'createCustomer',
      payload: { name: 'dairy', email: 'new@fleet.example' },
      failure: null,
    },
  ]);
});

test('an edit stays separate from a create that the server may have applied', () => {
  const unconfirmed = { ...vehicle, failure: { code: 'offline', isRefusal: false } };

  expect(appendAction([unconfirmed], vehicleEdit)).toEqual([unconfirmed, vehicleEdit]);
});

test('an edit stays separate from a refused edit of other fields', () => {
  const transfer = { ...buildVehicleUpdate('tanker', { customerId: 'school' }), failure: REFUSAL };

  expect(appendAction([transfer], vehicleEdit)).toEqual([transfer, vehicleEdit]);
});

test('a corrected vehicle goes after the newer customer that it now names', () => {
  const school = { id: '5', ...buildCustomerCreate('school') };

  const actions = appendAction(
    [{ ...vehicle, failure: REFUSAL }, permit, school],
    buildVehicleUpdate('tanker', { customerId: 'school' }),
  );

  expect(actions.map((action) => action.recordId)).toEqual(['school', 'tanker', 'permit']);
});

test('correcting a customer keeps the order of two transfers of one vehicle', () => {
  const firstTransfer = { id: '5', ...buildVehicleUpdate('bus', { customerId: 'dairy' }) };
  const secondTransfer = { id: '6', ...buildVehicleUpdate('bus', { customerId: 'school' }) };

  const actions = appendAction(
    [{ ...customer, failure: REFUSAL }, firstTransfer, secondTransfer],
    buildCustomerUpdate('dairy', { email: 'new@fleet.example' }),
  );

  expect(actions.map(({ id }) => id)).toEqual([customer.id, '5', '6']);
});

describe('a document that the server refused', () => {
  const refusedPermit = { ...permit, failure: REFUSAL };
  const replacement = {
    ...permit,
    id: '5',
    recordId: 'new',
    payload: { replacesDocumentId: 'permit' },
  };

  test('needs no request to be deleted', () => {
    expect(
      appendAction([refusedPermit], { type: 'deleteDocument', recordId: 'permit', payload: {} }),
    ).toEqual([]);
  });

  test('is superseded by a replacement that is queued afterwards', () => {
    expect(appendAction([refusedPermit], replacement)).toEqual([{ ...replacement, payload: {} }]);
  });

  test('is superseded by a replacement that was queued before the refusal', () => {
    expect(setAttemptState([permit, replacement], permit.id, { failure: REFUSAL })).toEqual([
      { ...replacement, payload: {} },
    ]);
  });
});
