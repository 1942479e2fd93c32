import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runStages } from '../../dev/stages';

const logs = mkdtempSync(join(tmpdir(), 'mokkiri-stages-'));
const print = jest.spyOn(console, 'log').mockImplementation();
afterAll(() => rmSync(logs, { recursive: true }));

test('a failed stage fails the run and skips what needs it, and the others still run', async () => {
  const stages = [
    { name: 'broken', command: `cat ${logs}/missing` },
    { name: 'needy', command: `touch ${logs}/needy`, after: 'broken' },
    { name: 'maker', command: `node -e setTimeout(fs.writeFileSync,200,'${logs}/made','')` },
    { name: 'user', command: `cat ${logs}/made`, after: 'maker' },
  ];
  await expect(runStages(stages, { atOnce: 3, logs })).rejects.toThrow('Failed: broken.');

  expect(existsSync(`${logs}/needy`)).toBe(false);
  expect(print).toHaveBeenCalledWith(expect.stringContaining('missing'));
  for (const line of ['broken +FAILED', 'needy +skipped', 'maker +passed', 'user +passed', 'in all +FAILED'])
    expect(print).toHaveBeenLastCalledWith(expect.stringMatching(`${line} +\\d+ s`));
});
