// saxen ships no types. This is the part of it that we use.
declare module 'saxen' {
  type OnOpenTag = (
    name: string,
    attributes: () => Record<string, string>,
    decodeEntities: (text: string) => string,
  ) => void;

  export class Parser {
    on(event: 'openTag', listener: OnOpenTag): this;
    on(event: 'text', listener: (text: string) => void): this;
    parse(xml: string): void;
  }
}
