import { truncateName } from "../truncate-name";

it("keeps the suffix within the length limit", () => {
  expect(truncateName("a".repeat(200), " (1/2)")).toBe(`${"a".repeat(114)} (1/2)`);
});

it("does not cut an emoji in half", () => {
  expect(truncateName(`${"a".repeat(119)}🥾`)).toBe("a".repeat(119));
});
