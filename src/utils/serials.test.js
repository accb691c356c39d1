import * as fc from 'fast-check';

import labels from '../../testdata/labels.json';
import { extractSerialCandidates, extractVin, isValidSerial } from './serials';

const SEEDED_RUNS = { seed: 20270109, numRuns: 500 };
const imeiArbitrary = fc.stringMatching(/^\d{15}$/);

describe('extractSerialCandidates', () => {
  test.each(labels)('reads $name', ({ payload, expectedCandidates }) => {
    expect(extractSerialCandidates(payload)).toEqual(expectedCandidates);
  });

  test('gives only distinct, valid serials for any payload', () => {
    const fragments = fc.oneof(
      fc.string({ unit: 'binary' }),
      imeiArbitrary,
      fc.constantFrom('IMEI:', 'S/N=', ';', '\n', '(21)', 'https://'),
    );
    const property = fc.property(fc.array(fragments), (parts) => {
      const candidates = extractSerialCandidates(parts.join(''));

      expect(candidates).toEqual([...new Set(candidates)].filter(isValidSerial));
    });
    fc.assert(property, SEEDED_RUNS);
  });

  test('gives a bare serial back unchanged', () => {
    const property = fc.property(fc.stringMatching(/^[A-Z0-9]{10,20}$/), (serial) => {
      expect(extractSerialCandidates(serial)).toEqual([serial]);
    });
    fc.assert(property, SEEDED_RUNS);
  });

  test('puts the IMEI first, wherever it is among the fields', () => {
    const otherFields = fc.shuffledSubarray([
      'SN:MP0622A1C4F7',
      'ICCID=89910000000000000037',
      'P/N:S2-10ABC-Z30XY',
    ]);
    const property = fc.property(
      imeiArbitrary,
      otherFields,
      fc.nat(3),
      fc.constantFrom(';', ',', '\r\n', ' '),
      (imei, fields, index, separator) => {
        const payload = fields.toSpliced(index, 0, `IMEI:${imei}`).join(separator);

        expect(extractSerialCandidates(payload)[0]).toBe(imei);
      },
    );
    fc.assert(property, SEEDED_RUNS);
  });
});

test.each([
  ['MAT445056RZA12345', 'MAT445056RZA12345'],
  ['IMAT445056RZA12345', 'MAT445056RZA12345'],
  ['VIN: mat445056rza12345,2024', 'MAT445056RZA12345'],
  ['356307042417529', null],
])('extractVin reads %s as %s', (payload, expectedVin) => {
  expect(extractVin(payload)).toBe(expectedVin);
});
