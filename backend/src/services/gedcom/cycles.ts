import { groupBy } from '../../collections.js';

/** The edges that close a cycle in a depth-first search. Without them the graph is acyclic. */
export function findCycleEdges<Edge extends { from: unknown; to: unknown }>(edges: Edge[]): Set<Edge> {
  const edgesByOrigin = groupBy(edges, (edge) => edge.from);
  const states = new Map<unknown, 'open' | 'closed'>();
  const cycleEdges = new Set<Edge>();
  // Iterative, because the graph's depth can exceed the call stack limit.
  const stack: { node: unknown; remainingEdges: Iterator<Edge, undefined> }[] = [];

  function openNode(node: unknown): void {
    states.set(node, 'open');
    stack.push({ node, remainingEdges: (edgesByOrigin.get(node) ?? []).values() });
  }

  for (const root of edgesByOrigin.keys()) {
    if (!states.has(root)) openNode(root);
    for (let frame = stack.at(-1); frame; frame = stack.at(-1)) {
      const edge = frame.remainingEdges.next().value;
      if (!edge) {
        states.set(frame.node, 'closed');
        stack.pop();
      } else if (!states.has(edge.to)) openNode(edge.to);
      else if (states.get(edge.to) === 'open') cycleEdges.add(edge);
    }
  }
  return cycleEdges;
}
