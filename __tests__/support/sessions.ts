import { API_KEY, AUTH_URL, PROJECT_ID } from '../../dev/addresses';
import type { Bar, Member } from '../../dev/harness';
import { HOUR } from '../../domain/time';

const post = async (path: string, body: object, headers = {}) =>
  (
    await fetch(`${AUTH_URL}/${path}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body: JSON.stringify(body),
    })
  ).json();

/** From now on, the user's renewed tokens say that they signed in an hour ago. */
export const backdateSignIn = (localId: string) =>
  post(
    `identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
    { localId, lastLoginAt: String(Date.now() - HOUR), validSince: '1' },
    { authorization: 'Bearer owner' },
  );

export async function signedInEarlier(bar: Bar, member: Member): Promise<Member> {
  await backdateSignIn(member.userId);
  const renewed = await post(`securetoken.googleapis.com/v1/token?key=${API_KEY}`, {
    grant_type: 'refresh_token',
    refresh_token: member.refreshToken,
  });
  return bar.as({ ...member, idToken: renewed.id_token });
}
