export const AWKWARD_NAMES = [
  `Sam's "den"'); DROP TABLE favorites;--`,
  'R&D <b>lab</b> 100% ?key=#/\\',
  '{{name}} {{count}} $t(app.name) $&',
  '💡🛋️',
  'غرفة المعيشة',
  'Long name '.repeat(20).trim(),
];
