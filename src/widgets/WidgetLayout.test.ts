import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import vm from 'node:vm';
import stored from '../../tests/fixtures/widget-snapshot-1.json';
import { AWKWARD_NAMES } from '../../tests/support/names';
import { elapse, launchStores } from '../../tests/support/world';
import { brand, NAVY_GRADIENT } from '../theme/colors';
import { timelineOf } from './snapshot';
import { WidgetLayout } from './WidgetLayout';

// The layout runs here as it does in the extension: as text, inside expo-widgets' own bundle.
const BUNDLE = 'node_modules/expo-widgets/bundle/build/ExpoWidgets.bundle';
const runtime = vm.createContext({});

beforeAll(() => {
  if (!existsSync(BUNDLE)) {
    const env = {
      ...process.env,
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    };
    execFileSync(process.execPath, ['node_modules/expo-widgets/scripts/build-bundle.mjs'], {
      env,
      stdio: 'pipe',
    });
  }
  vm.runInContext(
    `${readFileSync(BUNDLE, 'utf8')};\n__expoWidgetLayout = (${WidgetLayout})`,
    runtime,
  );
}, 600_000);

const flatten = (node) => [node, ...[node.props.children].flat().filter(Boolean).flatMap(flatten)];

function draw(props, { at = stored.writtenAt, widgetFamily = 'systemMedium' } = {}) {
  const nodes = flatten(
    runtime.__expoWidgetRender(props, { widgetFamily, timestamp: new Date(at).getTime() }),
  );
  const all = (prop) => nodes.flatMap(({ props: own }) => own[prop] ?? []);
  return {
    nodes,
    texts: all('text'),
    dates: all('date'),
    links: all('destination'),
    modifiers: all('modifiers'),
  };
}

test('a fresh state shows with its age', () => {
  const { texts, dates } = draw(stored);
  expect(texts).toEqual(['Locks', 'Front Door', 'Locked · Hall', 'ago']);
  expect(dates).toEqual([Date.parse('2027-01-08T10:00:00Z')]);
});

test('15 minutes after the device answered, the timeline turns its state to last seen', async () => {
  jest.setSystemTime(Date.parse('2027-03-01T09:00:00Z'));
  const { widgets } = await launchStores();
  await elapse(2000);
  const timeline = timelineOf(widgets.published.find(({ kind }) => kind === 'GarageDoors'));
  expect(
    timeline.map(({ date, props }) => [date.toISOString(), draw(props, { at: date }).texts[2]]),
  ).toEqual([
    ['2027-03-01T09:00:02.000Z', 'Closed · Entrance'],
    ['2027-03-01T09:15:00.000Z', 'Last seen Closed'],
  ]);
});

test("a lock's state is privacy-sensitive", () => {
  const state = draw(stored).nodes.find(({ props }) => props.text?.startsWith('Locked'));
  expect(state.props.modifiers).toContainEqual({ $type: 'privacySensitive', sensitive: true });
});

test.each([
  ['systemSmall', 2],
  ['systemMedium', 4],
  ['systemLarge', 10],
])('%s links to %d of 12 items and counts the rest', (widgetFamily, shown) => {
  const { links, texts } = draw(
    { ...stored, items: Array(10).fill(stored.items[0]), total: 12 },
    { widgetFamily },
  );
  expect(links).toEqual(Array(shown).fill('roomfold://control/A1'));
  expect(texts).toContain(`+${12 - shown}`);
});

test('an empty widget says why', () => {
  expect(draw({ ...stored, items: [], total: 0 }).texts).toEqual([
    'Locks',
    'This home has no locks.',
  ]);
});

test('with no props it draws outlines and no state', () => {
  const { nodes, texts } = draw({});
  expect(texts).toEqual(['Roomfold']);
  expect(nodes.filter(({ type }) => type === 'RoundedRectangleView')).toHaveLength(8);
});

test("the background is the app's navy", () => {
  const background = draw({}).modifiers.find(({ $type }) => $type === 'containerBackground');
  expect(background.style.colors).toEqual(NAVY_GRADIENT);
});

test("text and symbols take the app's colours", () => {
  const styles = draw(stored).modifiers.filter(({ $type }) => $type === 'foregroundStyle');
  expect(new Set(styles.map(({ style }) => style.color))).toEqual(
    new Set([brand.amber, brand.onNavy, brand.onNavyQuiet]),
  );
});

test.each(AWKWARD_NAMES)('the name %# is drawn as typed', (label) => {
  expect(draw({ ...stored, items: [{ ...stored.items[0], label }] }).texts).toContain(label);
});
