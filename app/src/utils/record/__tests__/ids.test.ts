import { deriveId } from "../ids";

it("derives the UUID v5 of RFC 9562", () => {
  expect(deriveId("summit", "node/1")).toBe("7146eb78-501d-5fc6-b044-c249128ced20");
});
