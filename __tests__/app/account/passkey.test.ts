import { NativeModules, Platform } from 'react-native';
import type { RequestOptions } from '../../../domain/account/passkeys';
import type * as passkey from '../../../src/device/passkey';

// The library's own JavaScript runs here, over a stand-in for its native half.
const nativePrompt = jest.fn();
NativeModules.Passkey = { get: nativePrompt };
jest.spyOn(Platform, 'Version', 'get').mockReturnValue('18.0');
const { presentPasskey } = jest.requireActual<typeof passkey>('../../../src/device/passkey');

const OPTIONS: RequestOptions = {
  challenge: 'c2FrZQ',
  rpId: 'bar.example',
  userVerification: 'required',
  timeout: 1,
};

test('a phone’s answer is cut down to the fields that the server takes', async () => {
  const signed = { clientDataJSON: 'e30', authenticatorData: 'AQ', signature: 'Ag' };
  nativePrompt.mockResolvedValueOnce(
    JSON.stringify({ id: 'a2V5', response: { ...signed, userHandle: 'YW9p' } }),
  );
  expect(await presentPasskey(OPTIONS)).toEqual({
    ok: true,
    result: { ...signed, challenge: 'c2FrZQ', credentialId: 'a2V5' },
  });
});

test.each([
  ['UserCancelled', { ok: true, result: null }],
  ['NoCredentials', { ok: false, refusal: { code: 'passkey_unknown' } }],
  ['BadConfiguration', { ok: false, refusal: { code: 'passkey_failed' } }],
])('a prompt that ends with %s gives %j', async (code, outcome) => {
  nativePrompt.mockRejectedValueOnce({ code });
  expect(await presentPasskey(OPTIONS)).toEqual(outcome);
});
