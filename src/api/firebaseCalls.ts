// All that needs Firebase's SDK. The rest of the app reaches it through `firebase()`.
export {
  confirmPassword,
  createEmailUser,
  endSession,
  enterWithEmail,
  enterWithToken,
  hasSession,
  linkEmail,
  mailAddressChange,
  mailPasswordReset,
  mailVerification,
  setMailLanguage,
} from './auth';
export { idToken, renewIdentity } from './client';
export { listen } from './feeds';
export { checkSession, watchIdentity } from './identity';
export { fieldsOfListing, writeOwnDocument } from './ownDocuments';
