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

/** The member's session as it would be had they signed in an hour ago. */
export async function signedInEarlier(bar: Bar, member: Member): Promise<Member> {
  await post(
    `identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts:update`,
    { localId: member.userId, lastLoginAt: String(Date.now() - HOUR), validSince: '1' },
    { authorization: 'Bearer owner' },
  );
  const renewed = await post(`securetoken.googleapis.com/v1/token?key=${API_KEY}`, {
    grant_type: 'refresh_token',
    refresh_token: member.refreshToken,
  });
  return bar.as({ ...member, idToken: renewed.id_token });
}
