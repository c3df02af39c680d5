/** Parses the local modules' Swift and Kotlin with tree-sitter. It checks no name and no type. */
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const MODULES_DIRECTORY = 'modules';
const LANGUAGES = [
  { name: 'swift', extension: '.swift' },
  { name: 'kotlin', extension: '.kt' },
];

/** The parser marks unexpected text as ERROR, and a missing token as a leaf without text. */
function listErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(listErrorLines);
}

function checkFile(languageName: string, filePath: string): void {
  const source = readFileSync(filePath, 'utf8');
  const errorLines = listErrorLines(parse(languageName, source).root());
  assert(errorLines.length === 0, `${filePath} has a syntax error on line ${errorLines[0]}`);

  const truncatedSource = source.slice(0, source.lastIndexOf('}'));
  assert(
    listErrorLines(parse(languageName, truncatedSource).root()).length > 0,
    `The ${languageName} parser accepts ${filePath} without its last brace`,
  );
  console.log(`${filePath}: valid syntax`);
}

registerDynamicLanguage({ kotlin, swift });
const fileNames = readdirSync(MODULES_DIRECTORY, { recursive: true, encoding: 'utf8' });
for (const { name, extension } of LANGUAGES) {
  const sourceNames = fileNames.filter((fileName) => fileName.endsWith(extension));
  assert(sourceNames.length > 0, `${MODULES_DIRECTORY} has no ${extension} file`);
  sourceNames.forEach((sourceName) => checkFile(name, path.join(MODULES_DIRECTORY, sourceName)));
}
