const FIRST_NAMES = [
  'Ada',
  'Bertram',
  'Clara',
  'Edmund',
  'Florence',
  'Hugo',
  'Ingrid',
  'Jonas',
  'Mabel',
  'Søren',
  'Thea',
];

/** A pedigree in which person N has the parents 2N and 2N + 1. Person 1 is "Nora Holm". */
export function createGedcomFile(generationCount) {
  const personCount = 2 ** generationCount - 1;
  const lines = ['0 HEAD', '1 CHAR UTF-8'];
  for (let number = 1; number <= personCount; number++) {
    const firstName = number === 1 ? 'Nora' : FIRST_NAMES[number % FIRST_NAMES.length];
    const year = 1985 - 28 * Math.floor(Math.log2(number));
    lines.push(
      `0 @I${number}@ INDI`,
      `1 NAME ${firstName} /Holm/`,
      '1 BIRT',
      `2 DATE ${number === 5 ? '03/04/' : ''}${year}`,
    );
    if (2 * number > personCount) continue;
    lines.push(
      `0 @F${number}@ FAM`,
      `1 HUSB @I${2 * number}@`,
      `1 WIFE @I${2 * number + 1}@`,
      `1 CHIL @I${number}@`,
      '1 MARR Y',
    );
  }
  return {
    name: 'holm.ged',
    mimeType: 'application/octet-stream',
    buffer: Buffer.from([...lines, '0 TRLR'].join('\n')),
  };
}
