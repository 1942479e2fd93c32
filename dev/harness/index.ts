export { openBar, type Bar, type BarOptions, type Member } from './bar';
export type { TestCaller } from './callers';
export { PASSWORD, signIn } from './members';
export { stockSampleBar } from '../sample/stock';
