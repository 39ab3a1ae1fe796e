export type Packed = unknown[];

export type Packing<Row> = { pack(row: Row): Packed; unpack(values: Packed): Row };

/**
 * Stores rows as lists of values, without repeating the field names. `fields` must name every
 * field, and its order is part of the stored format.
 */
export function packingOf<Row>(fields: Record<keyof Row, true>): Packing<Row> {
  const names = Object.keys(fields) as (keyof Row)[];
  return {
    pack: (row) => names.map((name) => row[name]),
    unpack(values) {
      const row: Partial<Record<keyof Row, unknown>> = {};
      names.forEach((name, index) => (row[name] = values[index]));
      return row as Row;
    },
  };
}
