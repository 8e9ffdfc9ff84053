import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { FAILURES } from '../src/services/home/nativeErrors';

// Without a compiler, this finds syntax errors, and names that the two sides disagree on.

const MODULES = [
  { folder: 'modules/roomfold-home/ios', contract: 'src/services/home/NativeHomeKit.ts' },
  { folder: 'modules/roomfold-store/ios', contract: 'src/services/billing/NativeStore.ts' },
];

function read(file: string): string {
  return readFileSync(file, 'utf8');
}

function captures(text: string, pattern: RegExp): string[] {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1] ?? ''))].sort();
}

function parsedSwift(file: string): string {
  const source = read(file);
  const error = parse('swift', source)
    .root()
    .find({ rule: { kind: 'ERROR' } });
  if (error) assert.fail(`${file}:${error.range().start.line + 1} does not parse`);
  return source;
}

registerDynamicLanguage({ swift });

for (const { folder, contract } of MODULES) {
  const files = readdirSync(folder).filter((file) => file.endsWith('.swift'));
  const source = files.map((file) => parsedSwift(`${folder}/${file}`)).join('\n');
  const members = captures(read(contract), /^ {2}(\w+): \(/gm);
  const events = members.filter((name) => /^on[A-Z]/.test(name));
  const functions = members.filter((name) => !events.includes(name));
  const [moduleName] = captures(source, /\bName\("(\w+)"\)/g);

  assert.ok(
    read('index.ts').includes(`('${moduleName}')`),
    `index.ts never asks for ${moduleName}`,
  );
  assert.deepEqual(captures(source, /AsyncFunction\("(\w+)"/g), functions);
  assert.deepEqual(captures(captures(source, /\bEvents\((.*)\)/g).join(), /"(\w+)"/g), events);
  assert.deepEqual(captures(source, /(?:emit|sendEvent)\(\s*"(\w+)"/g), events);
  console.log(`${moduleName} parses, and its functions and events match ${contract}`);
}

assert.deepEqual(
  captures(read('modules/roomfold-home/ios/Failures.swift'), /case \.(\w+): return "\1"/g),
  Object.keys(FAILURES).sort(),
);
