/** Remembers the value of the most recent key, which is compared as JSON. */
export class LastValueCache<Value> {
  private entry: { readonly key: string; readonly value: Value } | null = null;

  getValue(keyParts: readonly unknown[], computeValue: () => Value): Value {
    const key = JSON.stringify(keyParts);
    if (this.entry?.key !== key) {
      // The old value is released first, so that two are never held at once.
      this.entry = null;
      this.entry = { key, value: computeValue() };
    }
    return this.entry.value;
  }
}
