export const indexById = list => new Map(list.map(one => [one.id, one]));
