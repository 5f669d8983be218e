/**
 * The namespace URIs in scope by prefix; the default namespace has the prefix `''`. A scope refers to its parent instead
 * of copying it, so that a file with declarations on every element takes linear time and memory.
 */
export class NamespaceScope {
  private readonly bindings: ReadonlyMap<string, string>;
  private readonly parent: NamespaceScope | undefined;

  constructor(bindings: Iterable<readonly [string, string]>, parent?: NamespaceScope) {
    this.bindings = new Map(bindings);
    this.parent = parent;
  }

  get(prefix: string): string | undefined {
    return this.bindings.get(prefix) ?? this.parent?.get(prefix);
  }

  bind(prefix: string, namespace: string): NamespaceScope {
    return new NamespaceScope([[prefix, namespace]], this);
  }

  /** Lists each prefix once, with its innermost binding. */
  entries(): [prefix: string, namespace: string][] {
    return Array.from(new Map([...(this.parent?.entries() ?? []), ...this.bindings]));
  }

  values(): string[] {
    return this.entries().map(([, namespace]) => namespace);
  }
}
