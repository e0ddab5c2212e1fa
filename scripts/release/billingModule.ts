import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { type Check, check, checkNone } from './check';
import type { LinkedLibraries } from './linkedLibraries';

const MODULE = 'store-billing';
const NATIVE_CODE = [
  { platform: 'ios', language: 'Swift', extension: '.swift' },
  { platform: 'android', language: 'Kotlin', extension: '.kt' },
] as const;

registerDynamicLanguage({ Kotlin: kotlin, Swift: swift });

/** Linking and syntax only: the types are first checked by Xcode and Gradle. */
export function billingModuleChecks(linked: LinkedLibraries): Check[] {
  return NATIVE_CODE.flatMap(({ platform, language, extension }) => {
    const autolinks = `${platform}: ${MODULE} autolinks a class that it declares`;
    const library = linked[platform].find(({ name }) => name === MODULE);
    if (!library) return [check(autolinks, false)];

    const { folder, classes } = library;
    const files = readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith(extension))
      .map((path) => ({ path, source: readFileSync(join(folder, path), 'utf8') }));
    const errors = files.flatMap(({ path, source }) =>
      brokenNodes(parse(language, source).root()).map((node) => `${path}:${node.range().start.line + 1}`),
    );
    const isDeclared = (name: string) => files.some(({ source }) => declares(source, name));

    return [
      check(autolinks, classes.length > 0 && classes.every(isDeclared)),
      checkNone(`${platform}: ${MODULE} has no ${language} syntax error`, errors),
    ];
  });
}

/** The parser marks what it cannot read as an error, and makes up a missing token as an empty node. */
function brokenNodes(node: SgNode): SgNode[] {
  return node.kind() === 'ERROR' || node.text() === '' ? [node] : node.children().flatMap(brokenNodes);
}

function declares(source: string, qualifiedName: string): boolean {
  const [, packageName] = /^package (\S+)/m.exec(source) ?? [];
  const names = source.match(/(?<=\bclass )\w+/g) ?? [];
  return names.some((name) => (packageName ? `${packageName}.${name}` : name) === qualifiedName);
}
