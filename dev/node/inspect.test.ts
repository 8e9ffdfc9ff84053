import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Characteristic as C, Service as S } from '@homebridge/hap-nodejs';
import { hapDevice, service, value } from '../../tests/support/hap';

const folder = mkdtempSync(path.join(tmpdir(), 'roomfold-'));
afterAll(() => rmSync(folder, { recursive: true }));

const fan = {
  aid: 1,
  ...hapDevice(
    'Ceiling Fan',
    service(S.Fan, [value(C.On, true), value(C.RotationSpeed, 2, [0, 3, 1])]),
  ),
};

function inspect(content, ...options) {
  const file = path.join(folder, 'fan.json');
  writeFileSync(file, JSON.stringify(content));
  return spawnSync('npm', ['run', '-s', 'inspect', '--', file, ...options], { encoding: 'utf8' });
}

test('prints a line for each tile of a wrapped dump', () => {
  expect(JSON.parse(inspect({ accessories: [fan] }).stdout)).toEqual({
    file: 'fan.json',
    id: '1.3',
    name: 'Ceiling Fan',
    kind: 'fan',
    status: '67 %',
    active: true,
    characteristics: [
      { type: 'power', value: true, writable: true },
      { type: 'fanSpeed', value: 67, min: 0, max: 100, writable: true },
    ],
  });
});

test('prints the raw write for a change', () => {
  expect(inspect([fan], '--tile', '1.3', '--set', 'fanSpeed=30').stdout).toBe(
    '{"aid":1,"iid":5,"value":1}\n',
  );
});

test('names the cause when a file is not a dump', () => {
  expect(inspect([{ aid: 1 }])).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^.*fan\.json: not a HAP dump: at 0\.services.*\n$/),
  });
});
