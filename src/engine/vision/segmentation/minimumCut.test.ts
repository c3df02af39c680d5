import fc from 'fast-check';
import { expect, test } from 'vitest';

import { solveMinimumCut } from './minimumCut';
import { RegionGraph } from './RegionGraph';

const SIDE = 3;
const NODE_COUNT = SIDE * SIDE;

function createGridGraph(): RegionGraph {
  const graph = new RegionGraph(NODE_COUNT);
  for (let node = 0; node < NODE_COUNT; node++) {
    if (node % SIDE > 0) {
      graph.addBoundary(node, node - 1, 1, 0);
    }
    if (node >= SIDE) {
      graph.addBoundary(node, node - SIDE, 1, 0);
    }
  }
  return graph;
}

function generateIntegers(length: number, min: number): fc.Arbitrary<number[]> {
  return fc.array(fc.integer({ min, max: 9 }), { minLength: length, maxLength: length });
}

test('the selection is as good as the best of all selections', () => {
  const graph = createGridGraph();
  fc.assert(
    fc.property(
      generateIntegers(NODE_COUNT, -9),
      generateIntegers(graph.edgeCount, 0),
      (gains, costs) => {
        const computeValue = (isSelected: (node: number) => number): number =>
          gains.reduce((sum, gain, node) => sum + gain * isSelected(node), 0) -
          costs.reduce(
            (sum, cost, edge) =>
              sum +
              cost * (isSelected(graph.firstNodes[edge]) ^ isSelected(graph.secondNodes[edge])),
            0,
          );
        const allValues = Array.from({ length: 2 ** NODE_COUNT }, (_, bits) =>
          computeValue((node) => (bits >> node) & 1),
        );

        const selection = solveMinimumCut(
          graph,
          Float64Array.from(gains),
          Float64Array.from(costs),
        );

        expect(computeValue((node) => selection[node])).toBe(Math.max(...allValues));
      },
    ),
  );
});
