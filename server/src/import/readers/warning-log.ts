const MAX_EXAMPLE_COUNT = 3;

/** Counts repeated warnings, so that a file with thousands of skipped rows yields one line. */
export class WarningLog {
  private readonly entries = new Map<string, { count: number; examples: Set<string> }>();

  add(message: string, example = ''): void {
    const entry = this.entries.get(message) ?? { count: 0, examples: new Set() };
    entry.count += 1;
    if (example !== '' && entry.examples.size < MAX_EXAMPLE_COUNT) {
      entry.examples.add(example);
    }
    this.entries.set(message, entry);
  }

  listMessages(): string[] {
    return [...this.entries].map(([message, { count, examples }]) => {
      const ellipsis = count > examples.size ? ', …' : '';
      const exampleText = examples.size > 0 ? ` (${[...examples].join(', ')}${ellipsis})` : '';
      return `${message}: ${count.toLocaleString('en')}${exampleText}`;
    });
  }
}
