import fc from 'fast-check';
import { openBar, type Bar, type Member } from '../../../dev/harness';
import { postCallable } from '../../../dev/harness/callers';
import { FORMAT } from '../../../domain/format';
import { endpointOf, OPERATIONS, type OperationName } from '../../../domain/operations';
import { CALLS_PER_MINUTE } from '../../../functions/src/core/rateLimit';
import { sampleInput } from '../../support/sampleInput';

let bar: Bar;
let admin: Member;
beforeAll(async () => {
  bar = await openBar();
  admin = await bar.member('admin');
});
afterAll(() => bar.close());

/** Takes JSON text, because some junk is too deep for `JSON.stringify`. */
async function refusalOf(operation: string, input: string, endpoint = 'api') {
  const { url, headers } = bar.route();
  const body = `{"data":{"protocol":${FORMAT},"operation":${JSON.stringify(operation)},"input":${input}}}`;
  const reply = await postCallable(
    `${url}/${endpoint}`,
    { ...headers, authorization: `Bearer ${admin.idToken}` },
    body,
  );
  return (
    (reply as { result?: { refusal?: { code: string } } }).result?.refusal?.code ?? JSON.stringify(reply)
  );
}

/** Every commit rewrites this document. */
const lastWrite = async () => (await bar.firestore.doc('ledger/current').get()).updateTime;

const DEEP = '['.repeat(50_000) + ']'.repeat(50_000);
const WRONG_ANYWHERE = [
  '[[[1]]]',
  '{"@type":"x","value":1}',
  '{"__proto__":{"a":1}}',
  '-1e999',
  JSON.stringify('あ'.repeat(100_000)),
  DEEP,
];

function* junkFor(name: OperationName) {
  const { input } = OPERATIONS[name];
  yield* ['null', '7', '"text"', '[]', ...WRONG_ANYWHERE];
  const random = fc.sample(fc.jsonValue(), { seed: 20270108, numRuns: 5 });
  yield* random
    .filter((value) => !input.isValidSync(value, { strict: true }))
    .map((value) => JSON.stringify(value));

  const valid = sampleInput(input);
  const withField = (field: string, json: string) =>
    JSON.stringify({ ...valid, [field]: '<junk>' }).replace('"<junk>"', json);
  yield withField('unheardOf', '1');
  for (const field of Object.keys(valid)) {
    // A push service's address may be a URL, and names no document.
    const badIds = /^id$|Id$/.test(field) && field !== 'channelId' ? ['"a/b"', '"../users/a"', '""'] : [];
    // Firestore reserves this form. A passkey's credential id may have it, and is hashed before use.
    if (badIds.length > 0 && field !== 'credentialId') badIds.push('"__a__"');
    yield* [...WRONG_ANYWHERE, ...badIds].map((json) => withField(field, json));
  }
}

test.each(Object.keys(OPERATIONS) as OperationName[])(
  '%s refuses junk with a code and writes nothing',
  async (name) => {
    const before = await lastWrite();
    for (const junk of junkFor(name)) {
      const sent = junk.slice(0, 200);
      expect({ sent, code: await refusalOf(name, junk, endpointOf(name)) }).toEqual({
        sent,
        code: 'invalid_input',
      });
    }
    expect(await lastWrite()).toEqual(before);
  },
);

test.each(['', 'constructor', '__proto__', 'exportCatalogue'])(
  '%j is no operation of the main function',
  async (name) => {
    expect(await refusalOf(name, '{"locale":"en"}')).toBe('invalid_input');
  },
);

test('a request past 1 MB is refused for its size', async () => {
  expect(await refusalOf('checkWording', JSON.stringify({ text: 'a'.repeat(1_000_000) }))).toBe('too_large');
});

describe('repeating a call', () => {
  async function refusedOf(count: number, call: () => ReturnType<Member['call']>) {
    const outcomes = await Promise.all(Array.from({ length: count }, call));
    return outcomes.filter((outcome) => !outcome.ok && outcome.refusal.code === 'rate_limited').length;
  }

  test('limits that guest, and no other on the same Wi-Fi', async () => {
    const [eager, calm] = await Promise.all([bar.member(), bar.member()]);
    expect(await refusedOf(CALLS_PER_MINUTE.account + 5, () => eager.call('listStaff', {}))).toBe(5);
    expect(await refusedOf(1, () => calm.call('paymentOptions', {}))).toBe(0);
  });

  test('limits a signed-out address', async () => {
    expect(await refusedOf(CALLS_PER_MINUTE.address + 5, () => bar.visitor.call('paymentOptions', {}))).toBe(
      5,
    );
  });
});
