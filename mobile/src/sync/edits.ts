import { applyListEdit, diffLists, type ListEdit } from '../shared/listEdits.generated';

type Body = Record<string, unknown>;

/** The PATCH body that turns `initial` into `edited`: changed fields only, lists as changes, and `base` for `textFields`. */
export function diffBodies(initial: object, edited: object, textFields: string[] = []): Body {
  const changes = Object.entries(edited).flatMap(([field, value]) => {
    const initialValue = (initial as Body)[field];
    if (Array.isArray(value) && Array.isArray(initialValue)) {
      const listChanges = diffLists(initialValue, value);
      return listChanges ? [[field, listChanges] as const] : [];
    }
    return value === undefined || JSON.stringify(value) === JSON.stringify(initialValue)
      ? []
      : [[field, value] as const];
  });
  const edit: Body = Object.fromEntries(changes);
  const baseEntries = textFields.filter((field) => field in edit).map((field) => [field, (initial as Body)[field]]);
  return baseEntries.length > 0 ? { ...edit, base: Object.fromEntries(baseEntries) } : edit;
}

function isListChanges(value: unknown): value is ListEdit {
  return typeof value === 'object' && value !== null && ['add', 'remove', 'order'].some((key) => key in value);
}

/** Applies a PATCH body to a body that has the same field names and holds its lists as arrays. */
export function applyEdit<Target extends object>(target: Target, edit: object): Target {
  const changes = Object.entries(omitFields(edit, ['base'])).map(([field, value]) => {
    const ids = (target as Record<string, string[] | undefined>)[field] ?? [];
    return [field, isListChanges(value) ? applyListEdit(ids, value) : value];
  });
  return { ...target, ...Object.fromEntries(changes) };
}

export function hasFields(body: object | undefined): boolean {
  return Object.keys(body ?? {}).length > 0;
}

export function omitFields<Target extends object>(target: Target, fields: string[]): Target {
  return Object.fromEntries(Object.entries(target).filter(([field]) => !fields.includes(field))) as Target;
}

/** The `audience.split` of an edit whose body has `audience` ("all" or "selected") and the list `idsField`. */
export function splitAudienceEdit<Edit extends { audience?: 'all' | 'selected' }>(
  edit: Edit,
  idsField: keyof Edit & string,
): { narrowing: Edit; rest: Edit } {
  const ids = edit[idsField] as ListEdit | undefined;
  const noFields = {} as Edit;
  const otherFields = omitFields(edit, ['audience', idsField]);
  if (edit.audience === 'selected') {
    return { narrowing: { ...noFields, audience: 'selected', [idsField]: ids ?? [] }, rest: otherFields };
  }
  return edit.audience === 'all' ? { narrowing: {} as Edit, rest: edit } : splitRemovals(edit, idsField);
}

/** Moves the removals from the list `idsField` of `edit` to `narrowing`. */
export function splitRemovals<Edit extends object>(
  edit: Edit,
  idsField: keyof Edit & string,
): { narrowing: Edit; rest: Edit } {
  const ids = edit[idsField] as ListEdit | undefined;
  if (Array.isArray(ids) || !ids?.remove?.length) return { narrowing: {} as Edit, rest: edit };
  const otherFields = omitFields(edit, [idsField]);
  return {
    narrowing: { [idsField]: { remove: ids.remove } } as Edit,
    rest: ids.add?.length ? { ...otherFields, [idsField]: { add: ids.add } } : otherFields,
  };
}
