/** Walks every collection below `parent`, including those under a missing document. Returns the data by path. */
export async function readAllDocuments(parent) {
  const documents = {};
  for (const collection of await parent.listCollections()) {
    for (const reference of await collection.listDocuments()) {
      const snapshot = await reference.get();
      if (snapshot.exists) documents[reference.path] = snapshot.data();
      Object.assign(documents, await readAllDocuments(reference));
    }
  }
  return documents;
}
