import prepareEmulators, { EMULATOR_ENVIRONMENT } from '../../../dev/emulators';

declare global {
  var stopEmulators: () => Promise<void>;
}

export default async () => {
  // A test sees only a copy of the environment, and a command that it starts inherits this one.
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  globalThis.stopEmulators = await prepareEmulators();
};
