import { createDefaultName, createUniqueName, findPlanNameError } from './planNames';

const plans = [{ name: 'Plan A' }, { name: 'Plan A 2' }, { name: 'Plan C' }];

test('createDefaultName takes the first unused letter', () => {
  expect(createDefaultName(plans)).toBe('Plan B');
});

test('createUniqueName takes the first unused number', () => {
  expect(createUniqueName(plans, 'Plan A')).toBe('Plan A 3');
});

test.each([
  ['  ', 'empty'],
  [' plan   c ', 'duplicate'],
  ['Salah ⚽', null],
])('findPlanNameError for "%s" is %s', (text, expectedError) => {
  expect(findPlanNameError(plans, text)).toBe(expectedError);
});
