import { bottleLink, qrTokenIn } from '../../../domain/catalogue/links';

const SITE = 'https://bar.example';
const TOKEN = 'aB3dE5gH7jK9mN1p';
const LINK = bottleLink(SITE, TOKEN);

test.each([TOKEN, ` ${TOKEN}\n`, LINK, `${LINK}/`, `${LINK}?from=label`, `HTTPS://BAR.EXAMPLE/s/${TOKEN}`])(
  '%j is one of this bar’s codes',
  (code) => expect(qrTokenIn(code, SITE)).toBe(TOKEN),
);

test.each([
  `https://other.example/s/${TOKEN}`,
  `${SITE}.other.example/s/${TOKEN}`,
  `https://other.example/?next=${LINK}`,
  `${SITE}/sakes/${TOKEN}`,
  `${LINK}0`,
  '4901234567894',
  '',
])('%j holds no token', (code) => expect(qrTokenIn(code, SITE)).toBeNull());
