import type * as native from './gradients';

// In a browser each stop is an element, and a bottle's own would be half the elements of its row.

function append(parent: Element, tag: string, attributes: Record<string, string | number>): Element {
  const element = document.createElementNS('http://www.w3.org/2000/svg', tag);
  for (const [name, value] of Object.entries(attributes)) element.setAttribute(name, String(value));
  return parent.appendChild(element);
}

const ids = new Map<string, string>();
let holder: Element | undefined;

export const sharedGradientId: typeof native.sharedGradientId = (gradient) => {
  const key = JSON.stringify(gradient);
  if (!ids.has(key)) {
    const { kind, geometry, stops } = gradient;
    const id = `gradient-${ids.size}`;
    // With `display: none` they would paint nothing.
    holder ??= append(document.body, 'svg', { width: 0, height: 0, display: 'block', 'aria-hidden': 'true' });
    const element = append(holder, `${kind}Gradient`, { id, ...geometry });
    stops.forEach(({ color, opacity }, at) =>
      append(element, 'stop', {
        offset: at / (stops.length - 1),
        'stop-color': color,
        'stop-opacity': opacity,
      }),
    );
    ids.set(key, id);
  }
  return ids.get(key);
};
