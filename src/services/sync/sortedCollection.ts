/** Sorts on demand. `getAll` returns the same array until an item changes. */
export class SortedCollection<Item extends { readonly id: string }> {
  private readonly itemsById = new Map<string, Item>();
  private sortedItems: readonly Item[] | null = null;

  constructor(private readonly compareItems: (left: Item, right: Item) => number) {}

  getAll(): readonly Item[] {
    this.sortedItems ??= [...this.itemsById.values()].sort(this.compareItems);
    return this.sortedItems;
  }

  set(item: Item): void {
    this.itemsById.set(item.id, item);
    this.sortedItems = null;
  }

  delete(id: string): void {
    this.itemsById.delete(id);
    this.sortedItems = null;
  }
}
