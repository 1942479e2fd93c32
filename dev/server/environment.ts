// The emulator discovers functions with an empty environment, where Google's auth library would probe the network.
process.env.METADATA_SERVER_DETECTION = 'none';

export {};
