import { SaxesParser } from 'saxes';
import { ScheduleError } from '../schedule-error';
import { SourceRecord } from './source-record';

const MAX_DEPTH = 64;

/** P6 writes references to control characters that XML forbids, such as `&#x0;` and `&#11;`. */
const FORBIDDEN_REFERENCES =
  /&#(?:x0*(?:[0-8bcef]|1[\da-f]|fff[ef])|0*(?:[0-8]|1[124-9]|2\d|3[01]));/gi;
const INCOMPLETE_REFERENCE = /&#?\w{0,8}$/;

/** An element whose fields are its childless child elements. */
export class XmlElement extends SourceRecord {
  private readonly fields = new Map<string, string>();
  private readonly children: XmlElement[] = [];

  constructor(
    readonly name: string,
    readonly attributes: Record<string, string>,
    readonly parent: XmlElement | null,
    lineNumber: number,
  ) {
    super(lineNumber);
  }

  /** Local names from below the root, such as `Tasks/Task`; '' for the root. */
  getPath(): string {
    if (this.parent === null) {
      return '';
    }
    return this.parent.parent === null ? this.name : `${this.parent.getPath()}/${this.name}`;
  }

  setField(name: string, text: string): void {
    this.fields.set(name, text);
  }

  addChild(child: XmlElement): void {
    this.children.push(child);
  }

  /** Returns the descendants at a path of element names. */
  findElements(name: string, ...descendantNames: string[]): XmlElement[] {
    const matches = this.children.filter((child) => child.name === name);
    const [nextName, ...remainingNames] = descendantNames;
    return nextName === undefined
      ? matches
      : matches.flatMap((child) => child.findElements(nextName, ...remainingNames));
  }

  protected getRawValue(field: string): string {
    return this.fields.get(field) ?? '';
  }
}

export interface XmlReadOptions {
  /** Called with each complete element at that path, which is then released. */
  handlers: Record<string, (element: XmlElement) => void>;
  /** Elements that stay attached to their parent for `findElements`. All others are released. */
  nestedNames: string[];
}

/**
 * Streams an XML document. saxes reads no DTD, so a reference to a declared entity is an error
 * and is never expanded. Namespace prefixes are ignored, because namespaces vary by version.
 */
export async function readXmlElements(
  chunks: AsyncIterable<string>,
  options: XmlReadOptions,
): Promise<void> {
  const handlers = new Map(Object.entries(options.handlers));
  const parser = new SaxesParser({ xmlns: false });
  const openElements: XmlElement[] = [];
  // The innermost open tag becomes an XmlElement only once a child shows that it is not a field.
  let openTag: { name: string; attributes: Record<string, string>; line: number } | null = null;
  let text = '';
  let isAtEnd = false;

  parser.on('opentag', ({ name, attributes }) => {
    if (openTag) {
      const parent = openElements.at(-1) ?? null;
      openElements.push(new XmlElement(openTag.name, openTag.attributes, parent, openTag.line));
    }
    if (openElements.length > MAX_DEPTH) {
      throw new ScheduleError(`Line ${parser.line}: the XML is nested too deeply for a schedule.`);
    }
    openTag = { name: name.slice(name.indexOf(':') + 1), attributes, line: parser.line };
    text = '';
  });
  parser.on('text', (value) => (text += value));
  parser.on('cdata', (value) => (text += value));
  parser.on('closetag', () => {
    if (openTag) {
      openElements.at(-1)?.setField(openTag.name, text);
      openTag = null;
      return;
    }
    const element = openElements.pop();
    const handleElement = element && handlers.get(element.getPath());
    if (handleElement) {
      handleElement(element);
    } else if (element && options.nestedNames.includes(element.name)) {
      element.parent?.addChild(element);
    }
  });
  parser.on('error', (error) => {
    const reason = error.message.replace(/^\d+:\d+: /, '');
    throw new ScheduleError(
      isAtEnd
        ? 'The XML file is incomplete: it ends before its last element closes. Export or copy it again.'
        : `Line ${parser.line}: the XML is not well formed (${reason.slice(0, 80)}).`,
    );
  });

  let pendingText: string | null = null;
  for await (const chunk of chunks) {
    const xml: string = pendingText === null ? chunk.trimStart() : pendingText + chunk;
    pendingText = INCOMPLETE_REFERENCE.exec(xml.slice(-10))?.[0] ?? '';
    parser.write(xml.slice(0, xml.length - pendingText.length).replace(FORBIDDEN_REFERENCES, ''));
  }
  isAtEnd = true;
  parser.write(pendingText ?? '').close();
}
