// A phone's own cells report each move, so FlatList needs none of ours.
export const ListCell = undefined;
