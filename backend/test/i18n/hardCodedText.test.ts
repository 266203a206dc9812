import { readdirSync, readFileSync } from 'node:fs';
import ts from 'typescript';
import { describe, expect, it } from 'vitest';

const BACKEND_URL = new URL('../../', import.meta.url);
/** Every string literal in these directories is checked. In other files, only the arguments of `enqueueMail` are. */
const TEXT_DIRECTORY_PATTERN =
  /^(guestPage|src\/(pages|routes\/web|services\/(assistant|cards|mail|pdf|archives|yearbooks)))\//;
/** A capitalized word after a tag, at the start of a visible attribute, or at the start of a literal that has more. */
const SENTENCE_PATTERN =
  /(?:>|(?:alt|aria-label|placeholder|title)=")\s*(?!Linden\b)[A-Z][a-z’]+|^(?!Linden\b)[A-Z][a-z’]+[\s.,!?…]/;
/** The arguments of these calls are developers' messages. */
const DIAGNOSTIC_CALLEE_PATTERN = /Error$|\blog(ger)?\./;

function listHardCodedTexts(path, source) {
  const texts = [];
  function visitNode(node, isChecked) {
    const callee = ts.isCallOrNewExpression(node) ? node.expression.getText() : '';
    const isErrorMessage =
      ts.isVariableDeclaration(node) && node.name.getText() === 'message' && !path.includes('pages/');
    if (DIAGNOSTIC_CALLEE_PATTERN.test(callee) || callee === 'super' || isErrorMessage) return;
    const isLiteral = ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node);
    if (isChecked && isLiteral && SENTENCE_PATTERN.test(node.text)) texts.push(`${path}: ${node.text}`);
    node.forEachChild((child) => visitNode(child, isChecked || callee === 'enqueueMail'));
  }
  visitNode(ts.createSourceFile(path, source, ts.ScriptTarget.Latest, true), TEXT_DIRECTORY_PATTERN.test(path));
  return texts;
}

describe('user-facing text', () => {
  it('has no sentence outside the catalogues', () => {
    const paths = ['src', 'guestPage']
      .flatMap((root) => readdirSync(new URL(root, BACKEND_URL), { recursive: true }).map((name) => `${root}/${name}`))
      .filter((path) => path.endsWith('.ts'));

    const texts = paths.flatMap((path) => listHardCodedTexts(path, readFileSync(new URL(path, BACKEND_URL), 'utf8')));

    expect(texts).toEqual([]);
  });

  it.each([
    ['src/pages/new.ts', 'html`<p>${name}</p><p>Hello there</p>`'],
    ['src/pages/new.ts', 'html`<img alt="Your photo" />`'],
    ['src/services/polls/new.ts', 'enqueueMail(context, user, () => ({ subject: "New poll" }))'],
  ])('is reported in %s for %s', (path, source) => {
    expect(listHardCodedTexts(path, source)).toHaveLength(1);
  });
});
