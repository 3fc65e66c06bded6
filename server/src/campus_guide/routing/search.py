"""Finds the cheapest path between two sets of endpoints with A*."""

import math
from heapq import heapify, heappop, heappush
from typing import NamedTuple

from campus_guide.routing.endpoints import Endpoint
from campus_guide.routing.network import PathNetwork, get_cost_factor

# An endpoint this close to a node is on it, and does not use the edge that it was snapped to.
NODE_TOLERANCE_M = 0.05


class ArcSpan(NamedTuple):
    """The part of an arc between two distances from its start node."""

    arc: int
    start_m: float
    end_m: float


class NetworkPath(NamedTuple):
    cost: float
    origin: Endpoint
    destination: Endpoint
    spans: list[ArcSpan]


class Connector(NamedTuple):
    """The partial edge that leads from an endpoint to one of the edge's two nodes."""

    cost: float
    endpoint: Endpoint
    span: ArcSpan


def find_path(
    network: PathNetwork, origins: list[Endpoint], destinations: list[Endpoint], is_step_free: bool
) -> NetworkPath | None:
    paths = [
        _find_path_within_edge(network, origin, destination, is_step_free)
        for origin in origins
        for destination in destinations
        if origin.position.edge == destination.position.edge
    ]
    sources = _find_connectors(network, origins, is_step_free)
    targets = _find_connectors(network, destinations, is_step_free)
    if sources and targets:
        paths.append(_search_graph(network, sources, targets, is_step_free))
    return min(filter(None, paths), key=lambda path: path.cost, default=None)


def _search_graph(
    network: PathNetwork,
    sources: dict[int, Connector],
    targets: dict[int, Connector],
    is_step_free: bool,
) -> NetworkPath | None:
    remaining_costs = network.cost_bounds.estimate_remaining_costs(
        {node: target.cost for node, target in targets.items()}
    )
    arc_costs = network.step_free_arc_costs if is_step_free else network.arc_costs
    costs = {node: source.cost for node, source in sources.items()}
    incoming_arcs: dict[int, int] = {}
    queue = [(cost + remaining_costs[node], cost, node) for node, cost in costs.items()]
    heapify(queue)
    best_cost, best_node = math.inf, None

    while queue:
        estimated_cost, cost, node = heappop(queue)
        if estimated_cost >= best_cost:
            break
        if cost > costs[node]:
            continue
        if node in targets and cost + targets[node].cost < best_cost:
            best_cost, best_node = cost + targets[node].cost, node
        for arc in network.get_outgoing_arcs(node):
            next_node, next_cost = network.arc_start_nodes[arc ^ 1], cost + arc_costs[arc]
            if next_cost < costs.get(next_node, math.inf):
                costs[next_node] = next_cost
                incoming_arcs[next_node] = arc
                heappush(queue, (next_cost + remaining_costs[next_node], next_cost, next_node))

    if best_node is None:
        return None
    target = targets[best_node]
    spans = [ArcSpan(target.span.arc ^ 1, 0, target.span.end_m - target.span.start_m)]
    node = best_node
    while node in incoming_arcs:
        arc = incoming_arcs[node]
        spans.append(ArcSpan(arc, 0, network.edge_lengths_m[arc // 2]))
        node = network.arc_start_nodes[arc]
    spans.append(sources[node].span)
    return NetworkPath(best_cost, sources[node].endpoint, target.endpoint, spans[::-1])


def _find_connectors(
    network: PathNetwork, endpoints: list[Endpoint], is_step_free: bool
) -> dict[int, Connector]:
    """Return the cheapest connector for each node that an endpoint's edge leads to."""
    connectors: dict[int, Connector] = {}
    for endpoint in endpoints:
        edge, offset_m = endpoint.position.edge, endpoint.position.offset_m
        length_m = network.edge_lengths_m[edge]
        for span in (
            ArcSpan(2 * edge, offset_m, length_m),
            ArcSpan(2 * edge + 1, length_m - offset_m, length_m),
        ):
            node = network.arc_start_nodes[span.arc ^ 1]
            if is_step_free and (
                node in network.wheelchair_barrier_nodes or not _is_span_step_free(network, span)
            ):
                continue
            cost = endpoint.cost + _calculate_span_cost(network, span)
            if node not in connectors or cost < connectors[node].cost:
                connectors[node] = Connector(cost, endpoint, span)
    return connectors


def _find_path_within_edge(
    network: PathNetwork, origin: Endpoint, destination: Endpoint, is_step_free: bool
) -> NetworkPath | None:
    edge = origin.position.edge
    start_m, end_m = origin.position.offset_m, destination.position.offset_m
    if start_m <= end_m:
        span = ArcSpan(2 * edge, start_m, end_m)
    else:
        length_m = network.edge_lengths_m[edge]
        span = ArcSpan(2 * edge + 1, length_m - start_m, length_m - end_m)
    if is_step_free and not _is_span_step_free(network, span):
        return None
    cost = origin.cost + _calculate_span_cost(network, span) + destination.cost
    return NetworkPath(cost, origin, destination, [span])


def _is_span_step_free(network: PathNetwork, span: ArcSpan) -> bool:
    is_empty = span.end_m - span.start_m <= NODE_TOLERANCE_M
    return is_empty or network.edge_attributes[span.arc // 2].is_step_free


def _calculate_span_cost(network: PathNetwork, span: ArcSpan) -> float:
    return (span.end_m - span.start_m) * get_cost_factor(network.edge_attributes[span.arc // 2])
