/** Returns every document below `parent`, a database or a document, keyed by its path. */
export async function dumpFirestore(parent) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const ref of await collection.listDocuments()) {
      const snapshot = await ref.get();
      if (snapshot.exists) documents[ref.path] = snapshot.data();
      Object.assign(documents, await dumpFirestore(ref));
    }
  }
  return documents;
}
