import { getClubKit } from './kits';

test('getClubKit returns the colours of a known club', () => {
  expect(getClubKit('NEW')).toEqual({ body: '#1A1A1A', sleeves: '#1A1A1A', stripes: '#F7F7F5' });
});

test('getClubKit returns the neutral kit for an unknown club', () => {
  expect(getClubKit('XYZ')).toEqual({ body: '#7C8A81', sleeves: '#5B6860' });
});
