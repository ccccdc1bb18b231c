import 'reflect-metadata';
import { Expose, plainToInstance, Type, type ClassConstructor } from 'class-transformer';
import { applyBundleDefaults, bundleFields, type Bundle } from './bundle';
import type { Field, RecordFields } from './fields';

function getNestedFields(definition: Field): RecordFields | undefined {
  if (definition.type === 'list') return getNestedFields(definition.item);
  return definition.type === 'record' ? definition.fields : undefined;
}

/** Applies class-transformer's decorators from the field declarations, so no field is listed twice. */
function createRecordClass(fields: RecordFields): ClassConstructor<object> {
  class BundleRecord {}
  for (const [name, definition] of Object.entries(fields)) {
    Expose()(BundleRecord.prototype, name);
    const nestedFields = getNestedFields(definition);
    if (nestedFields) {
      const nestedClass = createRecordClass(nestedFields);
      Type(() => nestedClass)(BundleRecord.prototype, name);
    }
  }
  return BundleRecord;
}

// Created on first use, because a launch from the cache transforms nothing.
let bundleClass: ClassConstructor<object> | undefined;

/** Copies the declared fields of JSON that passed `validateFields`, and applies the defaults. */
export function transformBundle(json: object): Bundle {
  bundleClass ??= createRecordClass(bundleFields);
  return applyBundleDefaults(
    plainToInstance(bundleClass, json, { strategy: 'excludeAll', exposeUnsetFields: false }),
  );
}
