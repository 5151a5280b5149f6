import { decodeXML } from 'entities';
import { Parser, type Handler } from 'htmlparser2';
import { FeedError } from './feedError';
import { checkDepth, MAX_FIELD_LENGTH, notAFeed } from './rawFeed';

/** A child of an item or of the channel. Names are in lower case. */
export interface XmlField {
  name: string;
  attributes: Record<string, string>;
  /** Its content, with any elements inside it left as markup. */
  text: string;
}

type ItemListener = (fields: XmlField[], bases: string[]) => void;

const ROOTS = ['rss', 'rdf', 'feed'];
const CHANNELS = ['channel', 'feed'];
const ITEMS = ['item', 'entry'];
/** Their children count as the item's own. */
const WRAPPERS = ['media:group', 'media:content'];

const MAX_FIELDS = 500;
const MAX_ATTRIBUTES = 200;

/** The prefix by which we know a namespace, whichever one a feed gives it. */
const PREFIXES = new Map([
  ['http://www.w3.org/2005/Atom', ''],
  ['http://purl.org/rss/1.0/', ''],
  ['http://www.w3.org/1999/02/22-rdf-syntax-ns#', ''],
  ['http://purl.org/dc/elements/1.1/', 'dc:'],
  ['http://purl.org/rss/1.0/modules/content/', 'content:'],
  ['http://search.yahoo.com/mrss/', 'media:'],
]);

/** An entity declaration that is more than a name for one character. */
const CUSTOM_ENTITY = /!ENTITY\s+[^\s%]\S*\s+(?!["']&#\w+;["']|\s)/;

/**
 * Hands over a feed's items one at a time, and builds no tree, so memory stays flat however large
 * the feed. It forgives what real feeds get wrong: bare ampersands, unclosed tags, a missing end.
 */
export function scanXml(
  xml: string,
  onItem: ItemListener,
): { channel: XmlField[]; complete: boolean } {
  const scanner = new Scanner(xml, onItem);
  // Not ending the parser leaves an item that was cut short unreported.
  scanner.parser.write(xml);
  if (!scanner.sawRoot) throw notAFeed();
  return { channel: scanner.channel, complete: scanner.complete };
}

interface OpenElement {
  name: string;
  bases: string[];
}

class Scanner implements Partial<Handler> {
  // Entities are decoded below, and only in the text that is kept.
  readonly parser = new Parser(this, {
    xmlMode: true,
    decodeEntities: false,
    lowerCaseTags: true,
    lowerCaseAttributeNames: true,
  });
  readonly channel: XmlField[] = [];
  sawRoot = false;
  complete = false;

  private readonly open: OpenElement[] = [];
  private readonly prefixes = new Map([
    ['atom:', ''],
    ['rdf:', ''],
  ]);
  private item?: { depth: number; fields: XmlField[] };
  private reading?: { depth: number; field: XmlField };
  private inCdata = false;
  private attributeCount = 0;

  constructor(
    private readonly xml: string,
    private readonly onItem: ItemListener,
  ) {}

  onprocessinginstruction(_name: string, data: string): void {
    if (CUSTOM_ENTITY.test(data.slice(0, MAX_FIELD_LENGTH))) {
      throw new FeedError('The feed declares entities of its own, which are never expanded.');
    }
  }

  onattribute(name: string, value: string): void {
    if (++this.attributeCount > MAX_ATTRIBUTES) {
      throw new FeedError(`The feed has an element with more than ${MAX_ATTRIBUTES} attributes.`);
    }
    const ours = name.startsWith('xmlns:') ? PREFIXES.get(value) : undefined;
    if (ours !== undefined) this.prefixes.set(`${name.slice('xmlns:'.length)}:`, ours);
  }

  onopentag(written: string, attributes: Record<string, string>): void {
    const name = this.nameOf(written);
    const parent = this.open.at(-1);
    const base = attributes['xml:base'];
    const bases = parent?.bases ?? [];
    const depth = this.open.push({ name, bases: base ? [...bases, decodeXML(base)] : bases });
    checkDepth(depth);
    this.attributeCount = 0;

    if (!this.sawRoot) {
      if (name === 'html') throw new FeedError('This is a web page, not a feed.');
      this.sawRoot = ROOTS.includes(name);
    } else if (this.reading) {
      this.append(this.xml.slice(this.parser.startIndex, this.parser.endIndex + 1));
    } else if (this.item) {
      this.startField(this.item.fields, name, attributes);
    } else if (ITEMS.includes(name)) {
      this.item = { depth, fields: [] };
    } else if (CHANNELS.includes(parent?.name ?? '')) {
      this.startField(this.channel, name, attributes);
    }
  }

  onclosetag(written: string, implied: boolean): void {
    const depth = this.open.length;
    const { name = '', bases = [] } = this.open.pop() ?? {};
    if (this.reading?.depth === depth) {
      this.reading.field.text = this.reading.field.text.trim();
      this.reading = undefined;
    } else if (this.reading) {
      if (!implied) this.append(`</${written}>`);
    } else if (this.item?.depth === depth) {
      this.onItem(this.item.fields, bases);
      this.item = undefined;
    } else {
      this.complete ||= ROOTS.includes(name);
    }
  }

  oncdatastart(): void {
    this.inCdata = true;
  }

  oncdataend(): void {
    this.inCdata = false;
  }

  ontext(text: string): void {
    this.append(text, this.inCdata ? String : decodeXML);
  }

  private nameOf(written: string): string {
    const prefixLength = written.indexOf(':') + 1;
    const ours = prefixLength ? this.prefixes.get(written.slice(0, prefixLength)) : undefined;
    return ours === undefined ? written : ours + written.slice(prefixLength);
  }

  private startField(fields: XmlField[], name: string, attributes: Record<string, string>): void {
    if (fields.length === MAX_FIELDS) return;
    for (const [key, value] of Object.entries(attributes)) {
      attributes[key] = decodeXML(value.slice(0, MAX_FIELD_LENGTH));
    }
    const field = { name, attributes, text: '' };
    fields.push(field);
    if (!WRAPPERS.includes(name)) this.reading = { depth: this.open.length, field };
  }

  private append(text: string, decode: (text: string) => string = String): void {
    const field = this.reading?.field;
    if (field && field.text.length < MAX_FIELD_LENGTH) {
      field.text += decode(text.slice(0, MAX_FIELD_LENGTH));
    }
  }
}
