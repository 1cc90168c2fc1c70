/** Fails if no expression in src/ can evaluate to one of the translation keys. */

import ts from 'typescript';

import { en } from '@/translations/en';

import { runScript } from './run-script';

const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listKeys(translations: object, prefix = ''): string[] {
  return Object.entries(translations).flatMap(([name, value]: [string, string | object]) =>
    typeof value === 'string' ? [prefix + name] : listKeys(value, `${prefix}${name}.`),
  );
}

/** `t` finds a key by its name, without its plural suffix, or through its group (`returnObjects`). */
function listLookupKeys(key: string): string[] {
  const group = key.slice(0, key.lastIndexOf('.'));
  return [key, key.replace(PLURAL_SUFFIX, ''), ...(group in en ? [] : [group])];
}

function createProgram(): ts.Program {
  const { config } = ts.readConfigFile('tsconfig.json', ts.sys.readFile);
  const { fileNames, options } = ts.parseJsonConfigFileContent(
    { ...config, include: ['src'] },
    ts.sys,
    process.cwd(),
  );
  return ts.createProgram(fileNames, options);
}

function listLiteralValues(type: ts.Type): string[] {
  if (type.isUnion()) return type.types.flatMap(listLiteralValues);
  return type.isStringLiteral() || type.isNumberLiteral() ? [String(type.value)] : [];
}

/** Returns every string that `template` can evaluate to, given the types of its placeholders. */
function expandTemplate(template: ts.TemplateExpression, checker: ts.TypeChecker): string[] {
  let prefixes = [template.head.text];
  for (const { expression, literal } of template.templateSpans) {
    const type = checker.getTypeAtLocation(expression);
    const values = listLiteralValues(type.getConstraint() ?? type);
    prefixes = prefixes.flatMap((prefix) => values.map((value) => prefix + value + literal.text));
  }
  return prefixes;
}

function collectStrings(program: ts.Program): Set<string> {
  const checker = program.getTypeChecker();
  const strings = new Set<string>();

  function visitNode(node: ts.Node) {
    if (ts.isStringLiteralLike(node)) strings.add(node.text);
    if (ts.isTemplateExpression(node) && node.head.text.split('.')[0]! in en) {
      expandTemplate(node, checker).forEach((text) => strings.add(text));
    }
    node.forEachChild(visitNode);
  }

  program.getRootFileNames().forEach((name) => visitNode(program.getSourceFile(name)!));
  return strings;
}

runScript(async () => {
  const strings = collectStrings(createProgram());
  const unusedKeys = listKeys(en).filter(
    (key) => !listLookupKeys(key).some((text) => strings.has(text)),
  );
  if (unusedKeys.length > 0) {
    throw new Error(`src/translations/en has unused keys:\n${unusedKeys.join('\n')}`);
  }
});
