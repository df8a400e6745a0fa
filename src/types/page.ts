/** The sort key of a page's last item. `id` orders items with equal times. */
export interface PageCursor {
  time: string;
  id: string;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: PageCursor | null;
}
