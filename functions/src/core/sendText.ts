import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { Response } from 'express';

const WORTH_COMPRESSING = 4000;

/** Cloud Functions compress nothing by themselves. */
export async function sendText(response: Response, type: 'json' | 'html', text: string): Promise<void> {
  response.type(type);
  if (text.length < WORTH_COMPRESSING || !response.req.acceptsEncodings('gzip')) response.send(text);
  else response.set('Content-Encoding', 'gzip').send(await promisify(gzip)(text));
}
