export const ITEM_KINDS = [
  { kind: 'letter', icon: 'edit-3' },
  { kind: 'photo', icon: 'image' },
  { kind: 'audio', icon: 'mic' },
  { kind: 'video', icon: 'video' },
] as const;

export type CapsuleItemKind = (typeof ITEM_KINDS)[number]['kind'];

export function findItemKind(name: string | undefined): CapsuleItemKind | undefined {
  return ITEM_KINDS.find(({ kind }) => kind === name)?.kind;
}
