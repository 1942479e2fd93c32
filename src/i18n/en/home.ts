export const home = {
  search: 'Sake, brewery or region',
  scan: 'Scan a bottle',
  settings: 'Settings',
  away: {
    title: 'Welcome.\nAt the bar?',
    line: 'Order from your seat.',
    action: 'Check in',
  },
  here: {
    title: 'What will you\ntaste next?',
    checkedIn: 'Checked in',
    until: 'until {{time}}',
    action: 'Open menu',
  },
  tabDue: '{{amount}} due',
  tabHint: 'Advice, water or the bill',
  tabLeftOpen: 'Still open from your last visit',
  menuPreview_one: '{{count}} sake by the glass',
  menuPreview_other: '{{count}} sakes by the glass',
  console: 'Staff Console',
  consoleHint: 'Order board, stock and passcode',
};
