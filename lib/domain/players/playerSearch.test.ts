import { createPlayer } from '@/dev/testing/records';

import { buildSearchIndex, findPlayersByName } from './playerSearch';

const INDEX = buildSearchIndex(
  [
    ['Ødegaard', 'Martin Ødegaard'],
    ['Guéhi', 'Marc Guéhi'],
    ['Groß', 'Pascal Groß'],
    ['F.Kadıoğlu', 'Ferdi Kadıoğlu'],
    ['Haaland', 'Erling Haaland'],
    ['Virgil', 'Virgil van Dijk'],
    ["O'Brien", "Jake O'Brien"],
    ['Gibbs-White', 'Morgan Gibbs-White'],
    ['Saka', 'Bukayo Saka'],
    ['Salah', 'Mohamed Salah'],
    ['Fabiański', 'Łukasz Fabiański'],
  ].map(([name, fullName], index) => createPlayer({ id: index + 1, name, fullName })),
);

function searchNames(query: string) {
  return findPlayersByName(INDEX, query).map(({ name }) => name);
}

test.each([
  ['ode', 'Ødegaard'],
  ['guehi', 'Guéhi'],
  ['gross', 'Groß'],
  ['kadioglu', 'F.Kadıoğlu'],
  ['lukasz', 'Fabiański'],
  ['ØDEGAARD', 'Ødegaard'],
  ['KADİOĞLU', 'F.Kadıoğlu'],
])('findPlayersByName ignores case and diacritics: %s finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each([
  ['obrien', "O'Brien"],
  ['o’brien', "O'Brien"],
  ['gibbs white', 'Gibbs-White'],
  ['vandijk', 'Virgil'],
  ['  saka ', 'Saka'],
])('findPlayersByName ignores spaces and punctuation: "%s" finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test.each([
  ['haland', 'Haaland'],
  ['haalannd', 'Haaland'],
  ['haalnad', 'Haaland'],
  ['jaaland', 'Haaland'],
  ['aaland', 'Haaland'],
  ['degaatd', 'Ødegaard'],
  ['xodegaard', 'Ødegaard'],
  ['doegaard', 'Ødegaard'],
  ['skaa', 'Saka'],
  ['erling halaand', 'Haaland'],
  ['van dyk', 'Virgil'],
])('findPlayersByName corrects a typo: %s finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('findPlayersByName matches the words of a query in any order', () => {
  expect(searchNames('salah mo')).toEqual(['Salah']);
});

test('findPlayersByName adds no similar names to an exact match', () => {
  expect(searchNames('sala')).toEqual(['Salah']);
});

test.each(['zzzzzz', '孫', '(*'])('findPlayersByName finds nobody for %s', (query) => {
  expect(searchNames(query)).toEqual([]);
});

test('findPlayersByName returns every player for a blank query', () => {
  expect(searchNames(' ')).toHaveLength(INDEX.length);
});

test('findPlayersByName corrects a second word that is another player’s name', () => {
  expect(searchNames('bukayo sala')).toEqual(['Saka']);
});
