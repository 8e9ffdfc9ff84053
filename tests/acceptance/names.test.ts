import { screen, within } from '@testing-library/react-native';
import { device } from '../../dev/buildHome';
import { control, happen, launchApp, longPress, pass, relaunch, tap, type } from '../support/app';
import { AWKWARD_NAMES } from '../support/names';

describe.each(AWKWARD_NAMES)('the name %#', (name) => {
  let world;
  const tile = () => within(screen.getByTestId(/^cell /));

  beforeEach(async () => {
    world = await launchApp({ rooms: { [name]: [device('outlet', name, { power: false })] } });
    await longPress(control(name, tile()));
  });

  test('shows as typed in a toast', () => {
    expect(screen.getByText(`Pinned ${name} to Favorites`)).toBeOnTheScreen();
  });

  test('shows as typed on a stored favorite', async () => {
    await relaunch(world);
    await tap('Favorites');
    expect(tile().getAllByText(name)).toHaveLength(2);
  });

  test('finds its room and accessory in Search', async () => {
    await tap('Search');
    await type(name);
    expect(screen.getAllByText(name)).toHaveLength(2);
  });

  test('reaches a widget as typed, with a link that leads back', async () => {
    await pass(2000);
    const [item] = world.widgets.published.findLast(({ kind }) => kind === 'Favorites').items;
    await happen(() => world.phone.openLink(item.url), 100);
    expect(item).toMatchObject({ label: name, roomName: name });
    expect(tile().getByTestId('spotlight')).toBeVisible();
  });
});
