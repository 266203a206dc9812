export const people = {
  unknownParentName: 'Unknown parent',
  unknownImportedName: 'Unknown',
} as const;
