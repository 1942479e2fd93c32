import { ValidationError, type Schema, type SchemaFieldDescription } from 'yup';

const TEXTS = ['abcdefgh', '2000-01-01', '18:00', '123456', '2027-01', 'someone@mokkiri.test', 'あ', ''];

function build(field: SchemaFieldDescription, path: string, misses: Map<string, number>): unknown {
  const attempt = misses.get(path) ?? 0;
  if (!('tests' in field) || field.nullable) return null;
  if (field.oneOf.length > 0) return field.oneOf[0];
  const limits = Object.assign({}, ...field.tests.map(({ params }) => params));
  if ('fields' in field) {
    return Object.fromEntries(
      Object.entries(field.fields).map(([key, inner]) => [
        key,
        build(inner, path ? `${path}.${key}` : key, misses),
      ]),
    );
  }
  if ('innerType' in field) {
    const item = field.innerType as SchemaFieldDescription;
    return Array.from({ length: limits.length ?? limits.min ?? 0 }, (_, index) =>
      build(item, `${path}[${index}]`, misses),
    );
  }
  return { string: TEXTS[attempt], number: (limits.min ?? 0) + attempt, boolean: true }[field.type];
}

/** Some input that the schema accepts, found by trying a few likely values in each field. */
export function sampleInput(schema: Schema): Record<string, unknown> {
  const misses = new Map<string, number>();
  for (let round = 0; ; round++) {
    try {
      return schema.validateSync(build(schema.describe(), '', misses), { strict: true, abortEarly: false });
    } catch (error) {
      if (!(error instanceof ValidationError) || round > TEXTS.length) throw error;
      for (const path of new Set(error.inner.map((inner) => inner.path ?? '')))
        misses.set(path, (misses.get(path) ?? 0) + 1);
    }
  }
}
