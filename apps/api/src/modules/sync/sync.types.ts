/** A PostgreSQL type, or `user` for the id of an account that may since have been deleted. */
export type ColumnType =
  | 'uuid'
  | 'user'
  | 'text'
  | 'text[]'
  | 'muscle'
  | 'muscle[]'
  | 'int'
  | 'float8'
  | 'boolean'
  | 'date'
  | 'timestamptz'
  | 'json';
type Nullable = `${ColumnType}?`;

/** A field's column is its name in snake case. A `?` marks one that can be null. */
export type Fields = Record<string, ColumnType | Nullable | ChildTable>;
export type FieldsOf<Row> = {
  [Field in keyof Row]: null extends Row[Field] ? Nullable : ColumnType | ChildTable;
};

/** A list that travels inside its row, and is stored in a table of its own. */
export type ChildTable = { name: string; parent: string; fields: Fields };

export type SyncedTable<RowFields = Fields> = {
  owner: string;
  fields: RowFields;
  /** With the owner, the fields that identify a row whatever its id. */
  key?: (keyof RowFields)[];
  appendOnly?: true;
  /** A second user who pulls the row, and the column with its place in their counter. */
  alsoPulledBy?: { owner: string; seq: string };
  /** Which of a client's rows a coach pulls, and which fields they get as `null`. */
  coachSees?: string;
  hiddenFromCoach?: (keyof RowFields)[];
};
