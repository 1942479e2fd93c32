// These tests open a whole bar, on ports that the emulators of the other tests leave free.
process.env.EXPO_PUBLIC_PORT_OFFSET = String(Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0) + 1037);
