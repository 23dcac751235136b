import { parseRejection } from './rejection';

test.each([
  [
    { transfers: [{}, { non_field_errors: [{ message: 'Changed', code: 'price' }] }] },
    { code: 'price', message: 'Changed' },
  ],
  [{ entry: [{ code: 'mismatch' }] }, { code: 'mismatch', message: null }],
  [{ non_form_errors: ['Too late'] }, { code: null, message: 'Too late' }],
  [{ non_form_errors: [], picks: [{ code: 12 }] }, null],
])('parseRejection of %j is %j', (body, expectedRejection) => {
  expect(parseRejection(JSON.stringify(body))).toEqual(expectedRejection);
});

test('parseRejection of an empty body is null', () => {
  expect(parseRejection('')).toBeNull();
});
