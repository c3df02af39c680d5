import { filterProjects } from './filterProjects';

test.each([
  ['Pump gasket', 'GASK'],
  ['Pump gasket', ' gasket  pump '],
  ['Équerre', 'equerre'],
  ['Gehause', 'gehäuse'],
  ['İç conta', 'ic'],
  ['Pompa contası', 'CONTASI'],
  ['Işık', 'isik'],
  ['Fußplatte', 'fuss'],
  ['Шестерня', 'шест'],
  ['حَشِيَّة', 'حشية'],
  ['ガスケット', 'ｶﾞｽ'],
])('%j matches the query %j', (name, query) => {
  expect(filterProjects([{ name }], query)).toHaveLength(1);
});

test.each([
  ['Pump gasket', 'pump hinge'],
  ['Pump gasket', '.*'],
  ['ガスケット', 'カ'],
])('%j does not match the query %j', (name, query) => {
  expect(filterProjects([{ name }], query)).toHaveLength(0);
});
