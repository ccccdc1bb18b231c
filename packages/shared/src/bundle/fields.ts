export type StringFieldType =
  'id' | 'text' | 'markdown' | 'colour' | 'dateTime' | 'clockTime' | 'link' | 'mediaUrl';

export type ReferencedCollection = 'stations' | 'lines';

export interface NumberRange {
  min: number;
  max: number;
}

type FieldConstraint =
  | { type: StringFieldType }
  | { type: 'boolean' }
  | ({ type: 'number' | 'integer' | 'money' } & NumberRange)
  | { type: 'enum'; values: readonly string[] }
  | { type: 'reference'; collection: ReferencedCollection }
  | { type: 'list'; item: Field; minLength: number }
  | { type: 'record'; fields: RecordFields };

/** Describes one field. Validation, the TypeScript types and the editor's columns derive from it. */
export type Field<Value = unknown, IsOptional extends boolean = boolean> = FieldConstraint & {
  isOptional: IsOptional;
  /** Never set at runtime: it carries `Value` for type inference. */
  readonly valueType?: Value;
};

export type RecordFields = Readonly<Record<string, Field>>;

type RequiredField<Value> = Field<Value, false>;
type FieldValue<Definition extends Field> = Exclude<Definition['valueType'], undefined>;
type OptionalKeys<Fields extends RecordFields> = {
  [Key in keyof Fields]: Fields[Key]['isOptional'] extends true ? Key : never;
}[keyof Fields];
type Flatten<Shape> = { [Key in keyof Shape]: Shape[Key] };

/** The TypeScript type of a record with the given fields. */
export type InferRecord<Fields extends RecordFields> = Flatten<
  { [Key in Exclude<keyof Fields, OptionalKeys<Fields>>]: FieldValue<Fields[Key]> } & {
    [Key in OptionalKeys<Fields>]?: FieldValue<Fields[Key]>;
  }
>;

const MAX_AMOUNT_EGP = 1_000_000_000;

function defineString(type: StringFieldType): RequiredField<string> {
  return { type, isOptional: false };
}

/** Field constructors, named after the type that each one declares. */
export const field = {
  id: defineString('id'),
  text: defineString('text'),
  markdown: defineString('markdown'),
  colour: defineString('colour'),
  /** An ISO 8601 date, with or without a time. Without an offset it is Cairo time. */
  dateTime: defineString('dateTime'),
  /** HH:MM on a 24-hour clock. */
  clockTime: defineString('clockTime'),
  link: defineString('link'),
  mediaUrl: defineString('mediaUrl'),
  boolean: { type: 'boolean', isOptional: false } as RequiredField<boolean>,
  money: { type: 'money', min: 0, max: MAX_AMOUNT_EGP, isOptional: false } as RequiredField<number>,
  number: (range: NumberRange): RequiredField<number> => ({
    type: 'number',
    ...range,
    isOptional: false,
  }),
  integer: (range: NumberRange): RequiredField<number> => ({
    type: 'integer',
    ...range,
    isOptional: false,
  }),
  enum: <Value extends string>(values: readonly Value[]): RequiredField<Value> => ({
    type: 'enum',
    values,
    isOptional: false,
  }),
  reference: (collection: ReferencedCollection): RequiredField<string> => ({
    type: 'reference',
    collection,
    isOptional: false,
  }),
  list: <Value>(item: RequiredField<Value>, minLength = 0): RequiredField<Value[]> => ({
    type: 'list',
    item,
    minLength,
    isOptional: false,
  }),
  record: <Fields extends RecordFields>(fields: Fields): RequiredField<InferRecord<Fields>> => ({
    type: 'record',
    fields,
    isOptional: false,
  }),
  optional: <Value>(definition: RequiredField<Value>): Field<Value, true> => ({
    ...definition,
    isOptional: true,
  }),
};

type BilingualFields<Name extends string, Value, IsOptional extends boolean> = Record<
  Name,
  Field<Value, IsOptional>
> &
  Record<`${Name}Ar`, Field<Value, true>>;

/** Declares the field `name` together with its optional Arabic sibling `${name}Ar`. */
export function defineBilingual<Name extends string, Value, IsOptional extends boolean>(
  name: Name,
  definition: Field<Value, IsOptional>,
): BilingualFields<Name, Value, IsOptional> {
  return {
    [name]: definition,
    [`${name}Ar`]: { ...definition, isOptional: true },
  } as BilingualFields<Name, Value, IsOptional>;
}
