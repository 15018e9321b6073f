import type { Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const PAGE_SIZE = 100;

/** Pages by cursor, so that documents which keep failing cannot hide the ones behind them. */
export async function* iteratePages<Data>(
  query: Query<Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  yield page.docs;
  while (page.size === PAGE_SIZE) {
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
    yield page.docs;
  }
}
