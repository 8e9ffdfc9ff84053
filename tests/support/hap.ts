import { createHapHomeKit, homeOfDump } from '../../dev/node/hapHomeKit';
import { createHomeKitGateway } from '../../src/services/home/homeKitGateway';

/** A characteristic of a hap-nodejs type, with a range written as [min, max, step]. */
export function value(Type, current, [minValue, maxValue, minStep] = [], more = {}) {
  const { format, perms } = new Type().props;
  return { type: Type.UUID, value: current, format, perms, minValue, maxValue, minStep, ...more };
}

const nameOf = (name) => ({ type: '23', value: name, perms: ['pr'] });

export function service(Type, characteristics = [], { name, ...more } = {}) {
  const named = name === undefined ? [] : [nameOf(name)];
  return { type: Type.UUID, characteristics: [...characteristics, ...named], ...more };
}

export function hapDevice(name, ...services) {
  let iid = 0;
  return {
    services: [{ type: '3E', characteristics: [nameOf(name)] }, ...services].map((one) => ({
      ...one,
      iid: ++iid,
      characteristics: one.characteristics.map((part) => ({ ...part, iid: ++iid })),
    })),
  };
}

/** The real gateway over hap-nodejs devices. */
export function realHome(...devices) {
  const home = homeOfDump(devices.map((device, index) => ({ ...device, aid: index + 1 })));
  const native = createHapHomeKit(home);
  const entryOf = (Type) => [...native.values].find(([, { hap }]) => hap instanceof Type);
  return {
    home,
    native,
    gateway: createHomeKitGateway(native),
    idOf: (Type) => entryOf(Type)[0],
    hap: (Type) => entryOf(Type)[1].hap,
    /** Each raw write, as [hap-nodejs type, value]. */
    written: () =>
      native.writes.map(({ aid, iid, value }) => [
        native.values.get(`${aid}.${iid}`).hap.constructor,
        value,
      ]),
  };
}

export const tilesOf = (...devices) => realHome(...devices).gateway.listAccessories('home');
