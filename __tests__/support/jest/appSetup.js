// A module loads when it is first used, which may be while a test waits for the screen.
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
