"""Finds minor roads that can only be left through the node at which they were entered."""

from dataclasses import dataclass

import numpy as np

from offline_packs.road_graph.graph_format import BoolArray, IntArray, RoadClass
from offline_packs.road_graph.topology import Adjacency


@dataclass(frozen=True)
class SearchTree:
    """A depth-first forest. `lowest_orders` is Tarjan's low-link value of each node."""

    nodes_in_order: list[int]
    orders: list[int]
    parents: list[int]
    lowest_orders: list[int]


def find_dead_end_edges(adjacency: Adjacency, road_classes: IntArray) -> BoolArray:
    """Mark the edges behind a cut node, if they hold no major road and at most half the nodes."""
    edge_nodes = adjacency.start_nodes.reshape(-1, 2)
    roots = edge_nodes[np.argsort(road_classes, kind="stable"), 0]
    tree = build_search_tree(adjacency, roots.tolist())
    orders = np.array(tree.orders)
    # An edge belongs to the subtree of whichever of its nodes the search reached last.
    first_nodes, last_nodes = edge_nodes.T
    owners = np.where(orders[first_nodes] > orders[last_nodes], first_nodes, last_nodes)
    is_major = road_classes <= RoadClass.TERTIARY
    major_counts = np.bincount(owners[is_major], minlength=len(orders)).tolist()
    node_counts = [1] * len(orders)
    for node in reversed(tree.nodes_in_order):
        if (parent := tree.parents[node]) >= 0:
            major_counts[parent] += major_counts[node]
            node_counts[parent] += node_counts[node]

    is_dead_end = [False] * len(orders)
    component_size = 0
    for node in tree.nodes_in_order:
        parent = tree.parents[node]
        if parent < 0:
            component_size = node_counts[node]
            continue
        is_cut_off = tree.lowest_orders[node] >= tree.orders[parent]
        is_minor = major_counts[node] == 0 and 2 * node_counts[node] <= component_size
        is_dead_end[node] = is_dead_end[parent] or (is_cut_off and is_minor)
    is_minor_loop = (first_nodes == last_nodes) & ~is_major
    is_dead_end_edge: BoolArray = np.array(is_dead_end)[owners] | is_minor_loop
    return is_dead_end_edge


def build_search_tree(adjacency: Adjacency, roots: list[int]) -> SearchTree:
    neighbours = adjacency.start_nodes[adjacency.exits ^ 1].tolist()
    offsets = adjacency.exit_offsets.tolist()
    cursors = offsets[:-1]
    node_count = len(cursors)
    tree = SearchTree([], [-1] * node_count, [-1] * node_count, [0] * node_count)
    orders, lowest_orders = tree.orders, tree.lowest_orders

    def visit_node(node: int, parent: int) -> None:
        orders[node] = lowest_orders[node] = len(tree.nodes_in_order)
        tree.parents[node] = parent
        tree.nodes_in_order.append(node)

    for root in roots:
        if orders[root] >= 0:
            continue
        visit_node(root, -1)
        node = root
        while node >= 0:
            if cursors[node] == offsets[node + 1]:
                child, node = node, tree.parents[node]
                if node >= 0:
                    lowest_orders[node] = min(lowest_orders[node], lowest_orders[child])
                continue
            neighbour = neighbours[cursors[node]]
            cursors[node] += 1
            if orders[neighbour] < 0:
                visit_node(neighbour, node)
                node = neighbour
            else:
                lowest_orders[node] = min(lowest_orders[node], orders[neighbour])
    return tree
