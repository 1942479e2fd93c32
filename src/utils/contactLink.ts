import { toHalfWidth } from '../../domain/text';

/** A link to the first e-mail address, or else phone number, in free text. Nothing else in it can reach the link. */
export function contactLink(contact: string): string | null {
  const text = toHalfWidth(contact);
  const address = /[\w.+-]+@[\w-]+(\.[\w-]+)+/.exec(text)?.[0];
  if (address) return `mailto:${address}`;
  const number = /(\+81[ -]?|\b0)\d{1,4}[ ()\-−ー]{0,2}\d{1,4}[ ()\-−ー]{0,2}\d{3,4}\b/.exec(text)?.[0];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}
