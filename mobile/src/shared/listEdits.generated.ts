// Copied from backend/src/shared/listEdits.ts by `npm run generate:api`. Do not edit.

export interface ListChanges {
  add?: string[];
  remove?: string[];
  /** The sequence of the ids that it names. Ids that it does not name follow them. */
  order?: string[];
}

/** An array replaces the list. `ListChanges` leaves the ids that it does not name as they are. */
export type ListEdit = string[] | ListChanges;

export interface Audience {
  audience: 'all' | 'selected';
  /** Empty when `audience` is "all". */
  ids: string[];
}

export function applyListEdit(ids: string[], edit: ListEdit | undefined): string[] {
  if (Array.isArray(edit)) return [...new Set(edit)];
  const { add = [], remove = [], order = [] } = edit ?? {};
  const keptIds = [...ids, ...add].filter((id) => !remove.includes(id));
  return [...new Set([...order.filter((id) => keptIds.includes(id)), ...keptIds])];
}

/** The changes that turn `initialIds` into `editedIds`, or undefined if there are none. */
export function diffLists(initialIds: string[], editedIds: string[]): ListChanges | undefined {
  if (initialIds.join() === editedIds.join()) return undefined;
  const add = editedIds.filter((id) => !initialIds.includes(id));
  const remove = initialIds.filter((id) => !editedIds.includes(id));
  const isReordered = applyListEdit(initialIds, { add, remove }).join() !== editedIds.join();
  return isReordered ? { add, remove, order: editedIds } : { add, remove };
}

/**
 * Applies an edit whose author may have seen an older audience, so that nobody whom either side excluded is in the
 * result. `allIds` are the ids that the audience "all" stands for.
 */
export function applyAudienceEdit(
  current: Audience,
  edit: { audience?: Audience['audience']; ids?: ListEdit },
  allIds: string[],
): Audience {
  if (edit.audience === 'all') return { audience: 'all', ids: [] };
  if (Array.isArray(edit.ids) && (edit.audience === 'selected' || edit.ids.length > 0)) {
    return { audience: 'selected', ids: applyListEdit([], edit.ids) };
  }
  const { add = [], remove = [] } = Array.isArray(edit.ids) ? { remove: current.ids } : (edit.ids ?? {});
  if (current.audience === 'all') {
    if (edit.audience === 'selected') return { audience: 'selected', ids: applyListEdit([], { add }) };
    return remove.length === 0 ? current : { audience: 'selected', ids: applyListEdit(allIds, { remove }) };
  }
  // `audience: "selected"` with `add` narrows from "all", so its author had not seen `current.ids`.
  if (edit.audience === 'selected' && edit.ids && remove.length === 0) {
    return { audience: 'selected', ids: current.ids.filter((id) => add.includes(id)) };
  }
  return { audience: 'selected', ids: applyListEdit(current.ids, { add, remove }) };
}
