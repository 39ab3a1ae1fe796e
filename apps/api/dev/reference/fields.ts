import { z } from 'zod';

type Schema = z.core.JSONSchema.JSONSchema;
export type FieldRow = [name: string, type: string, required: string];

const code = (value: unknown): string => `\`${value}\``;
const choicesOf = (schema: Schema): Schema[] =>
  (schema.anyOf ?? schema.oneOf)?.flatMap(choicesOf) ?? [schema];
const itemsOf = (schema: Schema): Schema => (schema.items ?? {}) as Schema;

function describeText({ format, pattern, minLength = 0, maxLength }: Schema): string {
  if (format) return format;
  if (pattern) return `text matching ${code(pattern)}`;
  return maxLength ? `text of ${minLength} to ${maxLength} characters` : 'text';
}

function describeOne(schema: Schema): string {
  const { type, minimum, maximum, multipleOf, minItems = 0, maxItems } = schema;
  if ('const' in schema) return code(schema.const);
  if (schema.enum) return schema.enum.map(code).join(', ');
  if (type === 'string') return describeText(schema);
  if (type === 'array') {
    return `list${maxItems ? ` of ${minItems} to ${maxItems}` : ''}: ${describe(itemsOf(schema))}`;
  }
  if (maximum === undefined) return [type ?? 'any'].flat().join(' or ');
  return `${type} from ${minimum} to ${maximum}${multipleOf ? ` in steps of ${multipleOf}` : ''}`;
}

function describe(schema: Schema): string {
  return [...new Set(choicesOf(schema).map(describeOne))].join(' or ');
}

function rowsWithin(schema: Schema, path: string): FieldRow[] {
  return choicesOf(schema).flatMap((choice) => {
    if (choice.type === 'array') return rowsWithin(itemsOf(choice), `${path}[]`);
    const fields = Object.entries(choice.properties ?? {}) as [string, Schema][];
    return fields.flatMap(([key, field]): FieldRow[] => {
      const name = path ? `${path}.${key}` : key;
      const required = choice.required?.includes(key) ? 'yes' : '';
      return [[code(name), describe(field), required], ...rowsWithin(field, name)];
    });
  });
}

/** One row for each field that a schema accepts, nested ones included. */
export function fieldsOf(schema: z.ZodType): FieldRow[] {
  return rowsWithin(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }), '');
}
