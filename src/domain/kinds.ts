/**
 * Every kind of tile, in a room's default order, with its colour, its Ionicon and the SF Symbol
 * that widgets draw.
 */
export const KINDS = {
  light: { accent: 'amber', icon: 'bulb', symbol: 'lightbulb.fill' },
  outlet: { accent: 'green', icon: 'flash', symbol: 'powerplug.fill' },
  switch: { accent: 'teal', icon: 'toggle', symbol: 'switch.2' },
  thermostat: { accent: 'coral', icon: 'thermometer', symbol: 'thermometer.medium' },
  fan: { accent: 'sky', icon: 'aperture', symbol: 'fanblades.fill' },
  blind: { accent: 'indigo', icon: 'reorder-four', symbol: 'blinds.horizontal.closed' },
  lock: { accent: 'blue', icon: 'lock-closed', symbol: 'key.fill' },
  garage: { accent: 'clay', icon: 'car', symbol: 'car.fill' },
  door: { accent: 'clay', icon: 'enter', symbol: 'figure.walk' },
  alarm: { accent: 'rose', icon: 'shield-half', symbol: 'shield.lefthalf.filled' },
  camera: { accent: 'violet', icon: 'videocam', symbol: 'video.fill' },
  sensor: { accent: 'lime', icon: 'radio', symbol: 'sensor.fill' },
  other: { accent: 'slate', icon: 'cube', symbol: 'cube.fill' },
} as const;

export type Kind = keyof typeof KINDS;

export const KIND_ORDER = Object.keys(KINDS) as Kind[];
