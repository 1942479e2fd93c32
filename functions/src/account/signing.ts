import { procedure } from '../core/handler';

// Signing is a call to Google, which strangers should not be able to repeat.
let hasSigned = false;

/** For `npm run doctor`: only the deployed function can show what its service account may do. The token goes nowhere. */
export const canSignTokens = procedure('canSignTokens', async (_, { auth }) => {
  hasSigned ||= await auth.createCustomToken('nobody').then(Boolean, () => false);
  return hasSigned;
});
