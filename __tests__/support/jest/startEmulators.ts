import prepareEmulators from '../../../dev/emulators';

declare global {
  var stopEmulators: () => Promise<void>;
}

export default async () => {
  globalThis.stopEmulators = await prepareEmulators();
};
