export function buildGedcom(body, { charset = 'UTF-8' } = {}) {
  return ['0 HEAD', ...(charset ? [`1 CHAR ${charset}`] : []), ...body, '0 TRLR'].join('\n');
}

export function previewFile(member, file) {
  const headers = { 'content-type': 'application/octet-stream' };
  return member.post(`${member.familyPath}/gedcom-imports`, Buffer.from(file), headers);
}

export async function importFile(member, file, matches = undefined) {
  const preview = await previewFile(member, file);
  return member.post(`/api/gedcom-imports/${preview.body.id}/commit`, { matches });
}

export const SMALL_FAMILY_FILE = buildGedcom([
  ...['0 @I1@ INDI', '1 NAME Søren /Holm/', '1 BIRT', '2 DATE 4 JUN 1950'],
  ...['0 @I2@ INDI', '1 NAME Ida /Holm/'],
  ...['0 @I3@ INDI', '1 NAME Annika /Holm/'],
  ...['0 @F1@ FAM', '1 HUSB @I1@', '1 WIFE @I2@', '1 CHIL @I3@', '1 MARR Y'],
]);
