// Node's own json() builds arrays outside Jest's realm, and the Firestore SDK refuses to write those back.
const { json: parseInNodeRealm } = Response.prototype;

beforeAll(() => {
  Response.prototype.json = async function parseInTestRealm() {
    return JSON.parse(await this.text());
  };
});

afterAll(() => {
  Response.prototype.json = parseInNodeRealm;
});
